/** A file that the user chose. It can be read until the picker's task ends. */
export interface PickedFile {
  name: string;
  /** In bytes. It is known before anything is read. */
  size: number;
  /** At most `length` bytes, perhaps fewer, and none only at the end of the file. */
  read(position: number, length: number): Promise<Uint8Array>;
}

export interface PickOptions {
  isMultiple?: boolean;
  /** Such as ".md". Only a browser filters by them, so check what was chosen. */
  extensions: readonly string[];
}

export interface FileToShare {
  /** With its extension, and safe as a file's name. */
  name: string;
  /** A media type, such as "application/json". */
  type: string;
}

/** Adds a piece to the end of a file. Text is written as UTF-8. */
export type WritePiece = (piece: string | Uint8Array) => Promise<void>;

export interface SharedFile {
  /** In bytes. */
  size: number;
  /** False if the user closed the share sheet without choosing a receiver. */
  wasTaken: boolean;
}
