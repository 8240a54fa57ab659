import assert from 'node:assert/strict';

/** Returns each match's capture groups, joined by a slash. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join('/'));
}

export function assertSameMembers(
  actual: readonly string[],
  expected: readonly string[],
  subject: string,
): void {
  assertSubset(actual, expected, `${subject}: unexpected`);
  assertSubset(expected, actual, `${subject}: missing`);
}

export function assertSubset(
  values: readonly string[],
  allowedValues: readonly string[],
  message: string,
): void {
  assert.notEqual(values.length, 0, `${message}: no values were found to compare`);
  const otherValues = new Set(values.filter((value) => !allowedValues.includes(value)));
  assert.equal(otherValues.size, 0, `${message}: ${[...otherValues].join(', ')}`);
}

export function assertIncludes(text: string, expectedText: string, subject: string): void {
  assert.ok(text.includes(expectedText), `${subject} does not contain ${expectedText}`);
}
