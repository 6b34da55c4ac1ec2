import fc from 'fast-check';
import {addEveryRecord, dumpTables} from '../../../test/everyRecord';
import {actions, perform} from '../../../test/randomLibrary';
import {storedPage, storedVersions} from '../../../test/storedPages';
import {openTestDatabase} from '../../../test/testDatabase';
import {exportOf, importInto} from '../../../test/transfer';
import {changesAnything} from './describeTransfer';

const RUNS = {
  seed: 12,
  endOnFailure: true,
  numRuns: Number(process.env.RUNS ?? 25),
};

const openLibrary = async history => {
  const library = await openTestDatabase();
  await addEveryRecord(library);
  await perform(library, history);
  return library;
};

const openCopy = async source => {
  const copy = await openTestDatabase();
  copy.clock.time = source.clock.time;
  await importInto(copy.context, await exportOf(source.context));
  return copy;
};

const pagesIn = json => {
  const {notebooks, deletedNotebooks} = JSON.parse(json);
  return [...notebooks, ...deletedNotebooks].flatMap(notebook => [
    ...notebook.pages,
    ...notebook.deletedPages,
  ]);
};

/** What the other services count on. */
const expectSound = ({sqlite}) => {
  const rows = sql => sqlite.prepare(sql).all();
  for (const [table, parent, filter] of [
    ['board_columns', 'board_id', ''],
    ['cards', 'column_id', ''],
    ['pages', 'notebook_id', 'WHERE deleted_at IS NULL'],
  ]) {
    expect(
      rows(`SELECT 1 FROM ${table} ${filter} GROUP BY ${parent}
            HAVING max(position) <> count(*) - 1 OR count(DISTINCT position) <> count(*)`),
    ).toEqual([]);
  }
  expect([
    ...rows(`SELECT 1 FROM pages AS page WHERE deleted_at IS NOT NULL AND position >=
             (SELECT count(*) FROM pages WHERE notebook_id = page.notebook_id)`),
    ...rows(`SELECT 1 FROM checklist_items JOIN checklists ON checklists.id = checklist_id
             GROUP BY checklist_id HAVING min(position) < top_position
               OR count(DISTINCT position) <> item_count`),
    ...rows(
      'SELECT 1 FROM tags GROUP BY board_id, lower(name) HAVING count(*) > 1',
    ),
    ...sqlite.pragma('foreign_key_check'),
  ]).toEqual([]);
};

test('any library comes out of a fresh install as it went in', () =>
  fc.assert(
    fc.asyncProperty(actions, async history => {
      const library = await openLibrary(history);
      const copy = await openCopy(library);
      const json = await exportOf(library.context);
      expect(await exportOf(copy.context)).toBe(json);
      expect(`${JSON.stringify(JSON.parse(json), null, 2)}\n`).toBe(json);
      expectSound(copy);
      expect(changesAnything(await importInto(library.context, json))).toBe(
        false,
      );
    }),
    RUNS,
  ));

test("merging two diverged copies loses no page's text, and a second time changes nothing", () =>
  fc.assert(
    fc.asyncProperty(actions, actions, actions, async (shared, here, there) => {
      const own = await openLibrary(shared);
      const other = await openCopy(own);
      await perform(own, here);
      await perform(other, there);
      const before = await exportOf(own.context);
      const json = await exportOf(other.context);
      await importInto(own.context, json);

      for (const {id, title, contentHtml, updatedAt} of [before, json].flatMap(
        pagesIn,
      )) {
        const page = storedPage(own.sqlite, id);
        const texts = [page, ...storedVersions(own.sqlite, id)];
        expect(page.updatedAt >= updatedAt || page.html === contentHtml).toBe(
          true,
        );
        if (/>[^<]/.test(contentHtml)) {
          expect(texts).toContainEqual(
            expect.objectContaining({title, html: contentHtml}),
          );
        }
        if (title) {
          expect(texts.map(text => text.title)).toContain(title);
        }
      }
      const after = await exportOf(own.context);
      const idsIn = text => text.match(/(?<="id": ")[^"]+/g);
      const keptIds = new Set(idsIn(before));
      expect(idsIn(after).filter(id => keptIds.has(id))).toEqual(idsIn(before));
      const tagIds = other.sqlite.prepare('SELECT id FROM tags').pluck().all();
      expect([...idsIn(after), ...tagIds]).toEqual(
        expect.arrayContaining(idsIn(json)),
      );
      expectSound(own);

      const tables = dumpTables(own.sqlite);
      expect(changesAnything(await importInto(own.context, json))).toBe(false);
      expect(dumpTables(own.sqlite)).toEqual(tables);
    }),
    RUNS,
  ));
