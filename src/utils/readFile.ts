// Hermes has no TextDecoder, so this one comes from a library.
import {TextDecoder, getBOMEncoding} from '@exodus/bytes/encoding-lite.js';
import type {PickedFile} from '../types/files';

/** Small enough to decode without holding up the screen, and to be freed at once. */
const PIECE_BYTES = 64 * 1024;

/** The bytes are neither UTF-8 nor UTF-16 with a byte-order mark. */
export class NotTextError extends Error {}

/** Decodes a text piece by piece. Call it with no bytes at the end. */
const createDecoder = () => {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  return (bytes: Uint8Array = new Uint8Array()) => {
    decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {
      fatal: true,
    });
    try {
      return decoder.decode(bytes, {stream: bytes.length > 0});
    } catch {
      // The library's own error is a TypeError, which would pass for a fault in the app.
      throw new NotTextError('The file is not valid text.');
    }
  };
};

/** The text of some bytes, without its byte-order mark. Throws NotTextError. */
export const decodeText = (bytes: Uint8Array): string => {
  const decode = createDecoder();
  return decode(bytes) + decode();
};

/** Hands over a file's bytes in order, with the share of the file read so far. */
const readPieces = async (
  file: PickedFile,
  onPiece: (bytes: Uint8Array, fraction: number) => unknown,
) => {
  for (let position = 0; ;) {
    const bytes = await file.read(position, PIECE_BYTES);
    if (bytes.length === 0) {
      return;
    }
    position += bytes.length;
    await onPiece(bytes, Math.min(1, position / file.size));
  }
};

export const readBytes = async (file: PickedFile): Promise<Uint8Array> => {
  const pieces: Uint8Array[] = [];
  await readPieces(file, bytes => pieces.push(bytes));
  const whole = new Uint8Array(
    pieces.reduce((sum, {length}) => sum + length, 0),
  );
  let position = 0;
  for (const piece of pieces) {
    whole.set(piece, position);
    position += piece.length;
  }
  return whole;
};

/** Hands over a file's text in order, in whole characters. Rejects with NotTextError. */
export const readTextPieces = async (
  file: PickedFile,
  onPiece: (text: string, fraction: number) => unknown,
) => {
  const decode = createDecoder();
  await readPieces(file, (bytes, fraction) => onPiece(decode(bytes), fraction));
  await onPiece(decode(), 1);
};

/** Rejects with NotTextError. */
export const readText = async (file: PickedFile): Promise<string> => {
  const pieces: string[] = [];
  await readTextPieces(file, text => pieces.push(text));
  return pieces.join('');
};
