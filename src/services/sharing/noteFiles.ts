// Lists the notes among the chosen files, in name order, without unpacking any.
import {foldText} from '../../../common/foldText';
import type {PickedFile} from '../../types/files';
import {readBytes} from '../../utils/readFile';
import {
  DamagedZipError,
  TooManyEntriesError,
  readZip,
} from '../../utils/readZip';
import type {ZipEntry} from '../../utils/readZip';
import {Refusal} from '../write';

export const NOTE_EXTENSIONS = ['.md', '.markdown', '.txt', '.zip'];
export const MAX_ZIP_ENTRIES = 30_000;
export const MAX_ZIP_BYTES = 100_000_000;

export const REASONS = {
  otherKind: 'Not a Markdown or text file.',
  notText: 'Not text in UTF-8 or UTF-16. Save it as UTF-8 and try again.',
  tooLong: "Past a page's limit of 2,000,000 characters, formatting included.",
  damaged: 'Damaged, or locked with a password.',
  unreadable: "Couldn't be read from your device.",
  tooMany: 'Holds more than 30,000 files. Import it in parts.',
  tooLarge: 'Unpacks to more than 100 MB of notes. Import it in parts.',
  empty: 'Holds no files.',
};

export interface PassedOver {
  name: string;
  reason: string;
}

export interface NoteFile extends ZipEntry {
  /** The zip that holds it, if any. */
  zipName?: string;
}

const NOTE = /\.(md|markdown|txt)$/i;
const ZIP = /\.zip$/i;
// Folders, and what systems and note apps keep for themselves beside the notes.
const NOT_CONTENT =
  /\/$|(^|\/)(\.(DS_Store$|_|obsidian\/|trash\/|git\/)|__MACOSX\/)|\.textbundle\/info\.json$/;

const inMemory = (name: string, bytes: Uint8Array): PickedFile => ({
  name,
  size: bytes.length,
  read: async (position, length) => bytes.subarray(position, position + length),
});

const checkSize = (entries: ZipEntry[]) => {
  const size = entries
    .filter(({path}) => NOTE.test(path) || ZIP.test(path))
    .reduce((sum, entry) => sum + entry.size, 0);
  if (size > MAX_ZIP_BYTES) {
    throw new Refusal(REASONS.tooLarge);
  }
};

const listZip = async (file: PickedFile): Promise<ZipEntry[]> => {
  const outer = await readZip(file, MAX_ZIP_ENTRIES);
  let entries = outer.filter(({path}) => !NOT_CONTENT.test(path));
  checkSize(entries);
  // Notion's export is a zip that holds only zips, its parts.
  if (entries.every(({path}) => ZIP.test(path))) {
    const parts = entries;
    entries = [];
    for (const {path, read} of parts) {
      const part = inMemory(path, await read());
      entries = entries.concat(
        await readZip(part, MAX_ZIP_ENTRIES - entries.length),
      );
    }
    entries = entries.filter(({path}) => !NOT_CONTENT.test(path));
    checkSize(entries);
  }
  if (entries.length === 0) {
    throw new Refusal(REASONS.empty);
  }
  return entries;
};

/** Why a file could not be read, where the file itself is the cause. */
export const reasonOf = (error: unknown): string | undefined => {
  if (error instanceof DamagedZipError) {
    return REASONS.damaged;
  }
  if (error instanceof TooManyEntriesError) {
    return REASONS.tooMany;
  }
  return error instanceof Refusal ? error.message : undefined;
};

/** Sorts as a file manager does: 2 before 10, and letter case aside. */
const sortKey = ({zipName, path}: NoteFile) =>
  foldText((zipName ? `${zipName}/${path}` : path).replace(NOTE, ''))
    .replace(/\d+/g, digits => digits.padStart(20, '0'))
    .replace(/\//g, '\0');

const inNameOrder = (files: NoteFile[]) =>
  files
    .map(file => ({file, key: `${sortKey(file)}\0${file.path}`}))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({file}) => file);

export const listNoteFiles = async (
  chosen: readonly PickedFile[],
  passOver: (name: string, error: unknown) => void,
): Promise<NoteFile[]> => {
  const notes: NoteFile[] = [];
  const add = (file: NoteFile) =>
    NOTE.test(file.path)
      ? notes.push(file)
      : passOver(file.path, new Refusal(REASONS.otherKind));

  for (const file of chosen) {
    const {name, size} = file;
    if (ZIP.test(name)) {
      try {
        for (const entry of await listZip(file)) {
          add({...entry, zipName: name});
        }
      } catch (error) {
        passOver(name, error);
      }
    } else {
      add({path: name, size, read: () => readBytes(file)});
    }
  }
  return inNameOrder(notes);
};
