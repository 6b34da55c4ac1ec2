import type {FileToShare, SharedFile, WritePiece} from '../types/files';

// The browser reads the file after the click has returned.
const KEPT_MS = 60_000;

/** A download leaves no file of ours behind. */
export const removeSharedFiles = async () => {};

export const shareFile = async (
  {name, type}: FileToShare,
  fill: (write: WritePiece) => Promise<unknown>,
): Promise<SharedFile> => {
  // The browser keeps each blob outside the page's memory.
  const pieces: Blob[] = [];
  await fill(async piece => {
    pieces.push(new Blob([piece as BlobPart]));
  });
  const file = new Blob(pieces, {type});
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(file);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
  return {size: file.size, wasTaken: true};
};
