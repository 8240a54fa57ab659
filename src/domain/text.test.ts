import { findTextProblem } from './text';

it.each([
  ['refuses white space alone', ' \n\t', 'empty'],
  ['accepts 5,000 emoji', '🙏'.repeat(5000), null],
  ['does not count surrounding white space', ` ${'a'.repeat(5000)}\n`, null],
  ['refuses 5,001 characters', 'a'.repeat(5001), 'tooLong'],
])('%s', (_title, text, problem) => {
  expect(findTextProblem(text)).toBe(problem);
});
