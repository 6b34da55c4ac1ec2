import {edgeSpeed, findLanding, nearestColumn} from './cardDrop';

const list = {x: 0, y: 100, width: 200, height: 400};
const tiles = [0, 1, 2].map(index => ({
  ...list,
  index,
  y: 100 + 50 * index,
  height: 50,
}));

test.each([
  [0, -1, 0, 100],
  [130, -1, 1, 150],
  [900, -1, 3, 250],
  [130, 0, 0, 150],
  [180, 0, 1, 200],
  [110, 2, 0, 100],
])('held at %i, from index %i, a card lands at %i', (at, held, index, y) => {
  expect(findLanding(list, tiles, at, held)).toEqual({index, y});
});

test('an empty column takes a card at 0, and a scrolled one counts unmounted tiles', () => {
  expect(findLanding(list, [], 480, -1).index).toBe(0);
  const scrolled = tiles.map(tile => ({...tile, index: tile.index + 300}));
  expect(findLanding(list, scrolled, 130, -1).index).toBe(301);
});

test('a point beside the columns belongs to the nearest', () => {
  const columns = [list, {...list, x: 220}];
  expect([-50, 205, 215, 900].map(x => nearestColumn(columns, x))).toEqual([
    0, 0, 1, 1,
  ]);
});

test('only the edges scroll', () => {
  expect([0, 200, 400].map(at => Math.sign(edgeSpeed(at, 0, 400)))).toEqual([
    -1, 0, 1,
  ]);
});
