import {openTestDatabase} from '../../test/testDatabase';
import {requiredText} from '../utils/textRules';
import {READ_ONLY_MESSAGE, Refusal, write} from './write';

let context, clock;
const rows = () => context.db.query('SELECT * FROM notes');
const addNote = (input, options) =>
  write(context, {
    schema: requiredText('Note', 10),
    input,
    plan: async body => [
      {
        sql: 'INSERT INTO notes VALUES (?, ?)',
        params: [body, (await rows()).length],
      },
    ],
    ...options,
  });

beforeEach(async () => {
  ({context, clock} = await openTestDatabase());
  await context.db.query('CREATE TABLE notes (body TEXT, position INTEGER)');
});

test('bad input is refused and writes nothing', async () => {
  const error = await addNote('  ').catch(thrown => thrown);
  expect(error).toBeInstanceOf(Refusal);
  expect(error.message).toBe("Note can't be blank.");
  expect(await rows()).toEqual([]);
});

test('after the trial only an exempt write goes through', async () => {
  clock.time += 8 * 86_400_000;
  await expect(addNote('a')).rejects.toThrow(READ_ONLY_MESSAGE);
  await addNote('b', {isAllowedReadOnly: true});
  expect(await rows()).toEqual([{body: 'b', position: 0}]);
});

test('writes take turns, also after one has failed', async () => {
  await Promise.allSettled([addNote(' a '), addNote(''), addNote('b')]);
  expect(await rows()).toEqual([
    {body: 'a', position: 0},
    {body: 'b', position: 1},
  ]);
});
