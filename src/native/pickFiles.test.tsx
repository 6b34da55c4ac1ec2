import {existsSync, readdirSync} from 'node:fs';
import {CachesDirectoryPath, read} from '../../test/fakes/documents';
import {INBOX, filePicker} from '../../test/fakes/picker';
import {NotTextError, readBytes, readText} from '../utils/readFile';
import {withPickedFiles} from './pickFiles';

const OPTIONS = {isMultiple: true, extensions: ['.txt']};
// Long enough that the pieces in which it is read end inside characters.
const TEXT = 'Café 🌱 日本\r\n'.repeat(40_000);

/** Also checks that no copy is left, however the reading ends. */
const readPicked = async (files, reader = readText) => {
  filePicker.files = files;
  try {
    return await withPickedFiles(OPTIONS, picked =>
      Promise.all(picked.map(reader)),
    );
  } finally {
    expect(readdirSync(CachesDirectoryPath)).toEqual([]);
    expect(existsSync(INBOX) ? readdirSync(INBOX) : []).toEqual([]);
  }
};

test('UTF-8 and UTF-16 read alike, and so does an empty file', async () => {
  const marked = `\uFEFF${TEXT}`;
  const texts = await readPicked([
    {name: 'a 100%.txt', content: TEXT},
    {name: 'b.txt', content: marked},
    {name: 'c.txt', content: Buffer.from(marked, 'utf16le')},
    {name: 'd.txt', content: Buffer.from(marked, 'utf16le').swap16()},
    {name: 'e.txt', content: ''},
  ]);
  expect(texts.pop()).toBe('');
  expect(texts.map(text => text === TEXT)).toEqual([true, true, true, true]);
});

test.each([
  ['Latin-1', Buffer.from('Café au lait', 'latin1')],
  ['a character cut in half', Buffer.from('🌱').subarray(0, 2)],
])('%s is refused, not garbled', async (_, content) => {
  await expect(readPicked([{name: 'a.txt', content}])).rejects.toThrow(
    NotTextError,
  );
});

test('bytes come as they are, also when the provider gives no size', async () => {
  const content = Buffer.from(TEXT);
  const [{size, bytes}] = await readPicked(
    [{name: 'a.zip', content, size: null}],
    async file => ({size: file.size, bytes: await readBytes(file)}),
  );
  expect(size).toBe(content.length);
  expect(content.equals(bytes)).toBe(true);
});

test('a name and a size are known without a copy or a read', async () => {
  read.mockClear();
  const seen = await readPicked([{name: 'a.txt', content: 'Tea'}], file => [
    file.name,
    file.size,
    readdirSync(CachesDirectoryPath),
  ]);
  expect(seen).toEqual([['a.txt', 3, []]]);
  expect(read).not.toHaveBeenCalled();
});

test('closing the picker runs nothing', async () => {
  const task = jest.fn();
  expect(await withPickedFiles(OPTIONS, task)).toBeUndefined();
  expect(task).not.toHaveBeenCalled();
});
