import {describeHolding} from './countOf';

test.each([
  [0, 'It has no cards.'],
  [1, "It holds 1 card. This can't be undone."],
])('a board of %i: %s', (count, warning) => {
  expect(describeHolding(count, 'card')).toBe(warning);
});
