/**
 * Moves each page and its versions from whole copies of their HTML to shared
 * pieces, as ../pages/storedPieces.ts describes.
 *
 * It writes them with today's code in ../pages/, so a later change to
 * those tables must keep this working; the tests of test/releases check that.
 */
import {foldForSearch} from '../../../common/foldText';
import {readLinesOf} from '../../../common/html/readLinesOf';
import type {Line} from '../../../common/pageLines';
import {sharedEnds} from '../../../common/sharedEnds';
import {reportError} from '../../utils/reportError';
import type {Connection} from '../Connection';
import {bodyOf, spliceBody} from '../pages/pageBody';
import type {PageBody} from '../pages/pageBody';
import {planText, updatePageRow} from '../pages/planText';
import {isDamage} from '../pages/storedPieces';

const OLD_TABLES = ['page_contents', 'page_search', 'page_versions'];

const SCHEMA = [
  ...OLD_TABLES.map(table => `ALTER TABLE ${table} RENAME TO old_${table}`),
  'ALTER TABLE pages ADD COLUMN first_id INTEGER',
  'ALTER TABLE pages ADD COLUMN next_number INTEGER NOT NULL DEFAULT 1',
  "ALTER TABLE pages ADD COLUMN pieces TEXT NOT NULL DEFAULT '[]'",
  `CREATE TABLE page_pieces (
    id INTEGER PRIMARY KEY,
    line_count INTEGER NOT NULL,
    words INTEGER NOT NULL,
    characters INTEGER NOT NULL,
    html TEXT NOT NULL
  )`,
  'CREATE TABLE page_search (id INTEGER PRIMARY KEY, folded TEXT NOT NULL)',
  `CREATE TABLE page_versions (
    id INTEGER PRIMARY KEY,
    created_at TEXT NOT NULL,
    title TEXT NOT NULL,
    words INTEGER NOT NULL,
    characters INTEGER NOT NULL,
    pieces TEXT NOT NULL
  )`,
  // A range of ids is never given out again, even when its page has gone.
  'ALTER TABLE app_state ADD COLUMN last_first_id INTEGER NOT NULL DEFAULT 0',
  'UPDATE pages SET first_id = rowid * 1000000000',
  'UPDATE app_state SET last_first_id = (SELECT coalesce(max(first_id), 0) FROM pages)',
  `CREATE TRIGGER page_added AFTER INSERT ON pages BEGIN
    UPDATE app_state SET last_first_id = last_first_id + 1000000000;
    UPDATE pages SET first_id = (SELECT last_first_id FROM app_state) WHERE rowid = new.rowid;
  END`,
  `CREATE TRIGGER page_removed AFTER DELETE ON pages BEGIN
    DELETE FROM page_pieces WHERE id BETWEEN old.first_id AND old.first_id + 999999999;
    DELETE FROM page_search WHERE id BETWEEN old.first_id AND old.first_id + 999999999;
    DELETE FROM page_versions WHERE id BETWEEN old.first_id AND old.first_id + 999999999;
  END`,
];

/** Names a piece that never exists, so that the page reads as damaged, not as empty. */
const UNREADABLE = '[0]';

const selectHtml = (table: string) =>
  `SELECT content_html AS html FROM ${table} WHERE page_id = ?`;
const selectVersions = (table: string) =>
  `SELECT title, created_at AS createdAt, content_html AS html
   FROM ${table} WHERE page_id = ? ORDER BY id`;

/** Null where the file is damaged. */
const tryQuery = <Row>(db: Connection, sql: string, params?: string[]) =>
  db.query<Row>(sql, params).catch(error => {
    if (!isDamage(error)) {
      throw error;
    }
    reportError('Reading pages to update them', error);
    return null;
  });

/** SQLite refuses to write in a transaction that has met damage, so it is found first. */
const findDamage = async (db: Connection) => {
  const tables = new Set<string>();
  const texts = new Set<string>();
  const versions = new Set<string>();
  const [isWritten] = await db.query(
    "SELECT 1 FROM sqlite_schema WHERE name = 'page_contents'",
  );
  for (const table of isWritten ? OLD_TABLES : []) {
    const check = await tryQuery<{quick_check: string}>(
      db,
      `PRAGMA quick_check(${table})`,
    );
    if (check?.[0].quick_check !== 'ok') {
      tables.add(table);
    }
  }
  const suspects =
    tables.size > 0 ? await db.query<{id: string}>('SELECT id FROM pages') : [];
  for (const {id} of suspects) {
    if (!(await tryQuery(db, selectHtml('page_contents'), [id]))) {
      texts.add(id);
    }
    if (!(await tryQuery(db, selectVersions('page_versions'), [id]))) {
      versions.add(id);
    }
  }
  return {tables, texts, versions};
};

type Damage = Awaited<ReturnType<typeof findDamage>>;

const isSameLine = (one: Line, other: Line) =>
  one.html === other.html && JSON.stringify(one) === JSON.stringify(other);

/** Reads texts in turn, each as an edit of the one before, so that they share pieces. */
const createBodyReader = () => {
  let last: {lines: Line[]; body: PageBody} | undefined;
  return (html: string): PageBody => {
    const lines = readLinesOf(html);
    const {head, tail} = sharedEnds(last?.lines ?? [], lines, isSameLine);
    const body = last
      ? spliceBody(last.body, {
          from: head,
          removed: last.lines.length - head - tail,
          lines: lines.slice(head, lines.length - tail),
        })
      : bodyOf(lines);
    last = {lines, body};
    return body;
  };
};

const movePage = async (
  db: Connection,
  {id, title}: {id: string; title: string},
  damage: Damage,
) => {
  const readBody = createBodyReader();
  const oldVersions = damage.versions.has(id)
    ? []
    : await db.query<{title: string; createdAt: string; html: string}>(
        selectVersions('old_page_versions'),
        [id],
      );
  const versions = oldVersions.map(({html, ...version}) => ({
    ...version,
    body: readBody(html),
  }));
  const [text] = damage.texts.has(id)
    ? []
    : await db.query<{html: string}>(selectHtml('old_page_contents'), [id]);
  const body = text?.html ? readBody(text.html) : undefined;
  const {columns, statements} = await planText(db, id, body, versions);
  await db.run([
    updatePageRow(id, {
      ...columns,
      ...(text ? {} : {pieces: UNREADABLE}),
      folded_title: foldForSearch(title),
    }),
    ...statements,
  ]);
};

export const pagePieces = async (db: Connection) => {
  const damage = await findDamage(db);
  return async () => {
    await db.run(SCHEMA.map(sql => ({sql})));
    const pages = await db.query<{id: string; title: string}>(
      'SELECT id, title FROM pages ORDER BY rowid',
    );
    for (const page of pages) {
      await movePage(db, page, damage);
    }
    // A damaged table can't be dropped, so it stays, unused.
    for (const table of OLD_TABLES.filter(one => !damage.tables.has(one))) {
      await db.query(`DROP TABLE old_${table}`);
    }
  };
};
