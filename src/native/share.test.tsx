import {readFileSync, readdirSync, utimesSync, writeFileSync} from 'node:fs';
import {CachesDirectoryPath, writeFile} from '../../test/fakes/documents';
import {shareSheet} from '../../test/fakes/share';
import {launch} from '../store/launch';
import {shareJsonFile} from './share';

const FOLDER = `${CachesDirectoryPath}/shared`;
const JSON_TEXT = '{"title":"Café 🌱 日本"}';

beforeEach(() => Object.assign(shareSheet, {outcome: 'shared', offers: []}));

test.each(['shared', 'cancelled'])(
  'once the sheet is %s, the file is still there to be read',
  async outcome => {
    shareSheet.outcome = outcome;
    await shareJsonFile('a.json', JSON_TEXT);
    const path = `${FOLDER}/a.json`;
    expect(shareSheet.offers).toEqual([{path, type: 'application/json'}]);
    expect(readFileSync(path, 'utf8')).toBe(JSON_TEXT);
  },
);

test('a sheet that cannot open is a failure', async () => {
  shareSheet.outcome = 'unavailable';
  await expect(shareJsonFile('a.json', '{}')).rejects.toThrow('not_available');
});

test('a file that was cut short is removed, not offered', async () => {
  writeFile.mockImplementationOnce(async path => {
    writeFileSync(path, '{');
    throw new Error('ENOSPC');
  });
  await expect(shareJsonFile('a.json', JSON_TEXT)).rejects.toThrow('ENOSPC');
  expect(shareSheet.offers).toEqual([]);
  expect(readdirSync(FOLDER)).toEqual([]);
});

test.each([
  ['launch', launch, ['recent.json']],
  ['export', () => shareJsonFile('z.json', '{}'), ['recent.json', 'z.json']],
])('the next %s removes files over an hour old', async (_, next, left) => {
  await shareJsonFile('old.json', '{}');
  await shareJsonFile('recent.json', '{}');
  const then = new Date(Date.now() - 61 * 60_000);
  utimesSync(`${FOLDER}/old.json`, then, then);
  await next();
  await new Promise(setImmediate);
  expect(readdirSync(FOLDER)).toEqual(left);
});
