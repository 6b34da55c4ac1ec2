import {sharedEnds} from '../../../common/sharedEnds';
import {reportError} from '../../utils/reportError';
import type {Connection} from '../Connection';
import type {Statement} from '../transaction';
import {bodyToHtml, countText} from './pageBody';
import type {PageBody} from './pageBody';
import type {TextCounts} from './Piece';
import type {PieceNumbers} from './PieceNumbers';
import {IDS_PER_PAGE, isDamage, selectPieces} from './storedPieces';

export const MAX_VERSIONS = 20;

export interface DatedVersion {
  title: string;
  body: PageBody;
  createdAt: string;
}

interface VersionRow extends TextCounts {
  id: number;
  title: string;
  /** The JSON list of its pieces' numbers. */
  pieces: string;
}

/** A version that is not stored yet, with its pieces at hand. */
interface NewRow extends VersionRow, DatedVersion {
  list: number[];
}

const isNew = (row: VersionRow): row is NewRow => 'body' in row;

/** Oldest first. */
const readRows = (db: Connection, {firstId}: PieceNumbers) =>
  db.query<VersionRow>(
    'SELECT id, title, words, characters, pieces FROM page_versions WHERE id BETWEEN ? AND ? ORDER BY id',
    [firstId, firstId + IDS_PER_PAGE - 1],
  );

const toRow = (numbers: PieceNumbers, version: DatedVersion): NewRow => {
  const list = numbers.listOf(version.body);
  return {
    ...version,
    ...countText(version.body),
    id: numbers.firstId + numbers.take(),
    list,
    pieces: JSON.stringify(list),
  };
};

/** Whether the shorter piece, without its end tags, is the start of the other. */
const startAlike = (one: string, other: string) => {
  const shorter = one.length < other.length ? one : other;
  const length = shorter.replace(/(<\/\w+>)+$/, '').length;
  return one.slice(0, length) === other.slice(0, length);
};

/** Compares the first piece that the two don't share, and reads the rest only if that matches. */
const hasSameText = async (
  db: Connection,
  {firstId}: PieceNumbers,
  row: VersionRow,
  {body, list}: NewRow,
) => {
  const stored: number[] = JSON.parse(row.pieces);
  const read = async (from: number, to?: number) =>
    isNew(row)
      ? row.body.slice(from, to)
      : selectPieces(db, 'SELECT ? AS first_id, ? AS pieces', [
          firstId,
          JSON.stringify(stored.slice(from, to)),
        ]);
  const head = list.findIndex((number, at) => number !== stored[at]);
  if (head < 0 || head === stored.length) {
    return list.length === stored.length;
  }
  const [first] = await read(head, head + 1);
  if (!startAlike(first.html, body[head].html)) {
    return false;
  }
  const {tail} = sharedEnds(stored, list, Object.is);
  return (
    bodyToHtml(await read(head, stored.length - tail)) ===
    bodyToHtml(body.slice(head, list.length - tail))
  );
};

const findSame = async (
  db: Connection,
  numbers: PieceNumbers,
  rows: readonly VersionRow[],
  version: NewRow,
) => {
  const alike = rows.filter(
    ({title, words, characters}) =>
      title === version.title &&
      words === version.words &&
      characters === version.characters,
  );
  for (const row of alike) {
    try {
      if (await hasSameText(db, numbers, row, version)) {
        return row;
      }
    } catch (error) {
      // A damaged version must not stop the page from saving.
      if (!isDamage(error)) {
        throw error;
      }
      reportError('Comparing versions', error);
    }
  }
  return undefined;
};

/** Whether the page has a version with this title and text. */
export const isVersionKept = async (
  db: Connection,
  numbers: PieceNumbers,
  version: DatedVersion,
) =>
  !!(await findSame(
    db,
    numbers,
    await readRows(db, numbers),
    toRow(numbers, version),
  ));

/** The newest, and the longest, so that small edits after a wipe can't push the text out. */
const withinBound = (rows: VersionRow[]) => {
  const longest = rows.reduce((best, row) =>
    row.characters >= best.characters ? row : best,
  );
  const newest = rows.filter(row => row !== longest).slice(1 - MAX_VERSIONS);
  return rows.filter(row => row === longest || newest.includes(row));
};

const insertRow = (row: NewRow): Statement => ({
  sql: `INSERT INTO page_versions (id, created_at, title, words, characters, pieces)
        VALUES (?, ?, ?, ?, ?, ?)`,
  params: [
    row.id,
    row.createdAt,
    row.title,
    row.words,
    row.characters,
    row.pieces,
  ],
});

/** The piece numbers of each version that a save adds or drops. */
export interface VersionChanges {
  added: number[][];
  dropped: number[][];
}

/**
 * Adds versions, each in place of any that is the same, and drops those past the
 * bound unless all are to be kept. The caller stores and frees their pieces.
 */
export const planVersions = async (
  db: Connection,
  numbers: PieceNumbers,
  versions: readonly DatedVersion[],
  keepsAll: boolean,
): Promise<VersionChanges & {statements: Statement[]}> => {
  const stored = versions.length > 0 ? await readRows(db, numbers) : [];
  let kept = stored;
  for (const version of versions) {
    const row = toRow(numbers, version);
    const same = await findSame(db, numbers, kept, row);
    const all = [...kept.filter(other => other !== same), row];
    kept = keepsAll ? all : withinBound(all);
  }
  const added = kept.filter(isNew);
  const dropped = stored.filter(row => !kept.includes(row));
  return {
    statements: [
      ...dropped.map(({id}) => ({
        sql: 'DELETE FROM page_versions WHERE id = ?',
        params: [id],
      })),
      ...added.map(insertRow),
    ],
    added: added.map(row => row.list),
    dropped: dropped.map((row): number[] => JSON.parse(row.pieces)),
  };
};
