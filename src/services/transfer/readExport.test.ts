import released from '../../../test/releases/1.0.0.json';
import {fileOf} from '../../../test/transfer';
import {Refusal} from '../write';
import {readExport} from './readExport';

const JSON_TEXT = JSON.stringify(released, null, 2);

const refusalOf = async file => {
  const error = await readExport(file, async () => {}).catch(thrown => thrown);
  expect(error).toBeInstanceOf(Refusal);
  return error.message;
};

test('a file that is cut off anywhere says so, even inside a character', async () => {
  const bytes = Buffer.from(JSON_TEXT);
  const ends = [bytes.indexOf('🌱') + 2, bytes.length - 1];
  for (let end = 15; end < bytes.length; end += 97) {
    ends.push(end);
  }
  for (const end of ends) {
    expect(await refusalOf(fileOf(bytes.subarray(0, end), 500))).toMatch(
      'cut off',
    );
  }
});

test.each([
  ['', 'empty'],
  ['# Notes\n\nMilk', 'not an export'],
  ['[{"format": 1}]', 'not an export'],
  ['{"name": "Trello board", "cards": []}', 'not an export'],
  ['{"format": 1}', 'not an export'],
  ['{"a":'.repeat(100_000), 'not an export'],
  [Buffer.from('89504e470d0a1a0a', 'hex'), 'not an export'],
  [JSON_TEXT.replace('"format": 1', '"format": 2'), 'newer format (2)'],
  [
    JSON_TEXT.replace('"Outside",', '"Outside"'),
    'starts on line 19 is not valid JSON',
  ],
  [JSON_TEXT + JSON_TEXT, 'not valid JSON'],
  [Buffer.from(JSON_TEXT, 'latin1'), 'not text in UTF-8'],
])('file %# is refused with its cause', async (content, cause) => {
  expect(await refusalOf(fileOf(content))).toContain(cause);
});

const CARD = 'Card “Buy brushes” in column “Review” in board “Home”';
const PAGE = 'Page “Spring” in notebook “Garden”';

test.each([
  [
    'boards.0.name',
    'x'.repeat(62),
    `Board “${'x'.repeat(40)}…”: Name is 2 characters over the limit of 60.`,
  ],
  ['boards.1.name', ' ', "Board 2: Name can't be blank."],
  [
    'boards.0.columns',
    [],
    'Board “Home”: It has 0 columns, and a board has 1 to 20.',
  ],
  [
    'boards.0.columns.0.cards.0.dueDate',
    '2027-02-30',
    `${CARD}: “dueDate” is missing or not valid.`,
  ],
  [
    'boards.0.columns.0.cards.0.tagIds',
    ['other'],
    `${CARD}: It has a tag that its board does not have.`,
  ],
  [
    'boards.0.columns.0.cards.0.comments',
    [null],
    `${CARD}: “comments” is missing or not valid.`,
  ],
  [
    'checklists.0.items.0.done',
    'yes',
    'Item “Tea” in list “Shopping”: “done” is missing or not valid.',
  ],
  [
    'notebooks.0.color',
    'red',
    'Notebook “Garden”: “color” is missing or not valid.',
  ],
  [
    'notebooks.1.id',
    released.notebooks[0].id,
    'Notebook “Ideas”: Another record of its kind has the same id.',
  ],
  [
    'notebooks.0.pages.0.contentHtml',
    null,
    `${PAGE}: “contentHtml” is missing or not valid.`,
  ],
  [
    'notebooks.0.pages.0.updatedAt',
    'March',
    `${PAGE}: “updatedAt” is missing or not valid.`,
  ],
  [
    'notebooks.0.pages.0.contentHtml',
    `<p>${'x'.repeat(1_999_994)}</p>`,
    `${PAGE}: It is past the limit of 2,000,000 characters, formatting included.`,
  ],
  [
    'sessions.1.plannedMinutes',
    0,
    'Focus session 2: “plannedMinutes” is missing or not valid.',
  ],
  ['format', '1', 'The file: “format” is missing or not valid.'],
  ['sessions', undefined, 'The file: “sessions” is missing or not valid.'],
  [
    'settings.focusMin',
    91,
    'The settings: “focusMin” is missing or not valid.',
  ],
])('a wrong %s names its record', async (path, value, message) => {
  const content = JSON.parse(JSON_TEXT);
  const steps = path.split('.');
  const field = steps.pop();
  steps.reduce((holder, step) => holder[step], content)[field] = value;
  expect(await refusalOf(fileOf(JSON.stringify(content)))).toBe(message);
});

test('a file past the limit is refused before it is read', async () => {
  const read = jest.fn();
  expect(await refusalOf({name: 'a.json', size: 250_000_001, read})).toBe(
    'This file is 251 MB, and the limit for an import is 250 MB.',
  );
  expect(read).not.toHaveBeenCalled();
});
