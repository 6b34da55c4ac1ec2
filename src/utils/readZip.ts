// Reads a zip's entries one at a time, straight from the file. fflate's own
// `unzipSync` needs the whole zip in memory, pictures and all, checks no
// checksum, and silently cuts an entry that is larger than it claims.
import {Inflate, ZipPassThrough} from 'fflate';
import type {PickedFile} from '../types/files';
import {NotTextError, decodeText, readBytes} from './readFile';

export class DamagedZipError extends Error {}
export class TooManyEntriesError extends Error {}

export interface ZipEntry {
  path: string;
  /** In bytes, unpacked. `read` never gives more or fewer. */
  size: number;
  /** Rejects with DamagedZipError, also for an entry that has a password. */
  read(): Promise<Uint8Array>;
}

const SIGNATURES = {end: 0x06054b50, end64: 0x07064b50, entry: 0x02014b50};
/** The end record, the longest comment after it and a Zip64 pointer before it. */
const TAIL_BYTES = 22 + 0xffff + 20;
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;
/** Stands for a value that is given as 64 bits elsewhere. */
const SEE_ZIP64 = 0xffffffff;
const DEFLATED = 8;
/** Unpacks to at most 16 MB. */
const INFLATE_BYTES = 16 * 1024;
// Code page 437 from 0x80, which is a zip's encoding where it is not UTF-8.
const DOS_LETTERS = 'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿';

const readRange = async (file: PickedFile, start: number, size: number) => {
  if (start + size > file.size) {
    throw new DamagedZipError();
  }
  return readBytes({
    ...file,
    size,
    read: async (position, length) =>
      position < size
        ? file.read(start + position, Math.min(length, size - position))
        : new Uint8Array(),
  });
};

/** A number of `length` bytes, lowest first. */
const numberAt = (bytes: Uint8Array, at: number, length: number) => {
  if (at < 0 || at + length > bytes.length) {
    throw new DamagedZipError();
  }
  let value = 0;
  for (let index = at + length - 1; index >= at; index -= 1) {
    value = value * 256 + bytes[index];
  }
  return value;
};

const decodePath = (bytes: Uint8Array) => {
  try {
    return decodeText(bytes);
  } catch (error) {
    if (!(error instanceof NotTextError)) {
      throw error;
    }
    return Array.from(bytes, byte =>
      byte < 0x80
        ? String.fromCharCode(byte)
        : (DOS_LETTERS[byte - 0x80] ?? '_'),
    ).join('');
  }
};

const findDirectory = async (file: PickedFile) => {
  const tailSize = Math.min(file.size, TAIL_BYTES);
  const tail = await readRange(file, file.size - tailSize, tailSize);
  let at = tail.length - 22;
  while (numberAt(tail, at, 4) !== SIGNATURES.end) {
    at -= 1;
  }
  if (at >= 20 && numberAt(tail, at - 20, 4) === SIGNATURES.end64) {
    const end = await readRange(file, numberAt(tail, at - 12, 8), 56);
    const [count, size, start] = [32, 40, 48].map(to => numberAt(end, to, 8));
    return {count, size, start};
  }
  return {
    count: numberAt(tail, at + 10, 2),
    size: numberAt(tail, at + 12, 4),
    start: numberAt(tail, at + 16, 4),
  };
};

/** Replaces each value that is too large for its field with the one in `extra`. */
const widen = (values: number[], extra: Uint8Array) => {
  let at = 0;
  while (values.includes(SEE_ZIP64) && numberAt(extra, at, 2) !== 1) {
    at += 4 + numberAt(extra, at + 2, 2);
  }
  at -= 4;
  return values.map(value =>
    value === SEE_ZIP64 ? numberAt(extra, (at += 8), 8) : value,
  );
};

const inflate = (packed: Uint8Array, size: number) => {
  const bytes = new Uint8Array(size);
  let filled = 0;
  // `set` throws as soon as the entry is larger than it claims.
  const stream = new Inflate(piece => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_BYTES) {
      const end = at + INFLATE_BYTES;
      stream.push(packed.subarray(at, end), end >= packed.length);
    }
  } catch {
    throw new DamagedZipError();
  }
  return bytes;
};

const checksumOf = (bytes: Uint8Array) => {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  // fflate gives it as a signed number.
  return (entry.crc + 2 ** 32) % 2 ** 32;
};

/** The entry that a directory's record describes, and where the next record starts. */
const readRecord = (file: PickedFile, directory: Uint8Array, at: number) => {
  const field = (offset: number, length: number) =>
    numberAt(directory, at + offset, length);
  if (field(0, 4) !== SIGNATURES.entry) {
    throw new DamagedZipError();
  }
  const extraStart = at + 46 + field(28, 2);
  const extraEnd = extraStart + field(30, 2);
  const [size, packedSize, start] = widen(
    [field(24, 4), field(20, 4), field(42, 4)],
    directory.subarray(extraStart, extraEnd),
  );
  const entry: ZipEntry = {
    path: decodePath(directory.subarray(at + 46, extraStart)).replace(
      /\\/g,
      '/',
    ),
    size,
    read: async () => {
      // Packing never adds this much.
      if (packedSize > 2 * size + 1024) {
        throw new DamagedZipError();
      }
      const header = await readRange(file, start, 30);
      const skipped = 30 + numberAt(header, 26, 2) + numberAt(header, 28, 2);
      const packed = await readRange(file, start + skipped, packedSize);
      const bytes = field(10, 2) === DEFLATED ? inflate(packed, size) : packed;
      if (bytes.length !== size || checksumOf(bytes) !== field(16, 4)) {
        throw new DamagedZipError();
      }
      return bytes;
    },
  };
  return {entry, next: extraEnd + field(32, 2)};
};

/** Lists a zip's files and folders without unpacking any. */
export const readZip = async (
  file: PickedFile,
  maxEntries: number,
): Promise<ZipEntry[]> => {
  const {count, size, start} = await findDirectory(file);
  if (count > maxEntries || size > MAX_DIRECTORY_BYTES) {
    throw new TooManyEntriesError();
  }
  const directory = await readRange(file, start, size);
  const entries: ZipEntry[] = [];
  for (let at = 0; entries.length < count;) {
    const {entry, next} = readRecord(file, directory, at);
    entries.push(entry);
    at = next;
  }
  return entries;
};
