import assert from 'node:assert/strict';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { MODULE_DIRECTORY, type Project, TARGET_DIRECTORY } from './project';

export function checkKotlinSyntax(project: Project): void {
  project.runCommand('ktlint', project.listFiles(MODULE_DIRECTORY, '.kt'));
}

/** tree-sitter recovers from an error with an ERROR node, or by inserting the missing token with no text. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === '' ? [node] : node.children().flatMap(findSyntaxErrors);
}

export function checkSwiftSyntax(project: Project): void {
  registerDynamicLanguage({ swift });
  const errorLocations = [MODULE_DIRECTORY, TARGET_DIRECTORY]
    .flatMap((directory) => project.listFiles(directory, '.swift'))
    .flatMap((filePath) =>
      findSyntaxErrors(parse('swift', project.readFile(filePath)).root()).map(
        (node) => `${filePath}:${node.range().start.line + 1}`,
      ),
    );
  assert.equal(errorLocations.length, 0, `Swift syntax errors at ${errorLocations.join(', ')}`);
}
