import fc from 'fast-check';
import {JsonError, JsonInPieces} from './JsonInPieces';

const parse = (text, size) => {
  const json = new JsonInPieces();
  for (let at = 0; at < text.length; at += size) {
    json.add(text.slice(at, at + size));
  }
  return json.end();
};

const faultOf = (text, size) => {
  try {
    parse(text, size);
  } catch (error) {
    expect(error).toBeInstanceOf(JsonError);
    return error;
  }
};

const sign = fc.constantFrom(...'{}[]",:\\ \n\ta1', '__proto__', 'at');
const texts = fc
  .tuple(
    fc.object({
      key: fc.string({unit: sign, maxLength: 2}),
      values: [fc.string({unit: sign}), fc.integer()],
      maxDepth: 4,
    }),
    fc.constantFrom(0, 2, '\t'),
  )
  .map(([value, indent]) => JSON.stringify(value, null, indent));
const sizes = fc.integer({min: 1, max: 30});
const RUNS = {seed: 12, numRuns: 500};

test('any object, cut anywhere, is what JSON.parse gives', () =>
  fc.assert(
    fc.property(texts, sizes, (text, size) => {
      expect(JSON.stringify(parse(text, size))).toBe(
        JSON.stringify(JSON.parse(text)),
      );
    }),
    RUNS,
  ));

test('a text with one character changed is refused just when JSON.parse refuses it', () =>
  fc.assert(
    fc.property(texts, sizes, fc.nat(), sign, (whole, size, place, put) => {
      const at = 1 + (place % whole.length);
      const text = whole.slice(0, at) + put + whole.slice(at + 1);
      let expected;
      try {
        expected = JSON.stringify(JSON.parse(text));
      } catch {
        expect(faultOf(text, size)).toBeDefined();
        return;
      }
      expect(JSON.stringify(parse(text, size))).toBe(expected);
    }),
    RUNS,
  ));

test('any start of an object is cut off', () =>
  fc.assert(
    fc.property(texts, sizes, fc.nat(), (text, size, place) => {
      const start = text.slice(0, 1 + (place % (text.length - 1)));
      expect(faultOf(start, size).fault).toBe('cutOff');
    }),
    RUNS,
  ));

test('a fault is placed by the line on which its object starts', () => {
  expect(faultOf('{"a": [\n{},\n{\n"b" 1}]}', 3)).toMatchObject({
    fault: 'broken',
    line: 3,
  });
});
