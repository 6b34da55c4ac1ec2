import {readFileSync, readdirSync, utimesSync, writeFileSync} from 'node:fs';
import {CachesDirectoryPath, appendFile} from '../../test/fakes/documents';
import {shareSheet} from '../../test/fakes/share';
import {launch} from '../store/launch';
import {shareFile} from './share';

const FOLDER = `${CachesDirectoryPath}/shared`;
const JSON_TEXT = '{"title":"Café 🌱 日本"}';

const shareText = (name, text) =>
  shareFile({name, type: 'application/json'}, write => write(text));

beforeEach(() => Object.assign(shareSheet, {outcome: 'shared', offers: []}));

test.each(['shared', 'cancelled'])(
  'once the sheet is %s, the file is still there to be read',
  async outcome => {
    shareSheet.outcome = outcome;
    expect(await shareText('a.json', JSON_TEXT)).toEqual({
      size: Buffer.byteLength(JSON_TEXT),
      wasTaken: outcome === 'shared',
    });
    const path = `${FOLDER}/a.json`;
    expect(shareSheet.offers).toEqual([{path, type: 'application/json'}]);
    expect(readFileSync(path, 'utf8')).toBe(JSON_TEXT);
  },
);

test('pieces of text and bytes replace an earlier file of any name', async () => {
  const name = 'Plan #2 at 50% 日本?.zip';
  const long = 'é🌱'.repeat(100_000);
  await shareText(name, 'earlier');
  await shareFile({name, type: 'application/zip'}, async write => {
    await write(Uint8Array.of(0, 255));
    await write(long);
  });
  const written = readFileSync(shareSheet.offers[1].path);
  expect([...written.subarray(0, 2)]).toEqual([0, 255]);
  expect(written.subarray(2).toString()).toBe(long);
});

test('a sheet that cannot open is a failure', async () => {
  shareSheet.outcome = 'unavailable';
  await expect(shareText('a.json', '{}')).rejects.toThrow('not_available');
});

test('a file that was cut short is removed, not offered', async () => {
  appendFile.mockImplementationOnce(async path => {
    writeFileSync(path, '{');
    throw new Error('ENOSPC');
  });
  await expect(shareText('a.json', JSON_TEXT)).rejects.toThrow('ENOSPC');
  expect(shareSheet.offers).toEqual([]);
  expect(readdirSync(FOLDER)).toEqual([]);
});

test.each([
  ['launch', launch, ['recent.json']],
  ['export', () => shareText('z.json', '{}'), ['recent.json', 'z.json']],
])('the next %s removes files over an hour old', async (_, next, left) => {
  await shareText('old.json', '{}');
  await shareText('recent.json', '{}');
  const then = new Date(Date.now() - 61 * 60_000);
  utimesSync(`${FOLDER}/old.json`, then, then);
  await next();
  await new Promise(setImmediate);
  expect(readdirSync(FOLDER)).toEqual(left);
});
