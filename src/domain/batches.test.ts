import { splitIntoBatches } from './batches';

it.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('splits %j into batches of two', (items, expected) => {
  expect(splitIntoBatches(items, 2)).toEqual(expected);
});
