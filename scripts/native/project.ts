import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '..', '..');
export const MODULE_DIRECTORY = 'modules/verse-widget';
export const TARGET_DIRECTORY = 'targets/widget';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'src/constants/fontFiles.json',
  'targets',
];

/** A prebuilt copy of the app. Prebuild writes into package.json and targets/, so it never runs in the repository. */
export class Project {
  constructor(readonly root: string) {}

  prebuild(): void {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(REPOSITORY_ROOT, input), this.resolvePath(input), { recursive: true });
    }
    symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), this.resolvePath('node_modules'));
    this.runCommand('npx', ['--no', 'expo', 'prebuild', '--no-install']);
  }

  runCommand(command: string, commandArguments: string[]): string {
    const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
      cwd: this.root,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    assert.ifError(error);
    assert.equal(status, 0, `${command} exited with status ${status}:\n${stdout}${stderr}`);
    return stdout;
  }

  resolvePath(filePath: string): string {
    return path.resolve(this.root, filePath);
  }

  readFile(filePath: string): string {
    return readFileSync(this.resolvePath(filePath), 'utf8');
  }

  /** Fails when there is no such file, so that a moved directory cannot turn a check into a no-op. */
  listFiles(directory: string, suffix: string): string[] {
    const filePaths = readdirSync(this.resolvePath(directory), { recursive: true, encoding: 'utf8' })
      .filter((filePath) => filePath.endsWith(suffix))
      .map((filePath) => path.join(directory, filePath));
    assert.notEqual(filePaths.length, 0, `${directory} has no file that ends in ${suffix}`);
    return filePaths;
  }

  /** Returns the concatenated text of the files that `listFiles` finds. */
  readFiles(directory: string, suffix: string): string {
    return this.listFiles(directory, suffix)
      .map((filePath) => this.readFile(filePath))
      .join('\n');
  }
}
