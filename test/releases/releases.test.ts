import {copyFileSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {version} from '../../package.json';
import {bodyToHtml} from '../../src/database/pages/pageBody';
import {readTimer} from '../../src/services/focus/TimerService';
import {listDeletedPages} from '../../src/services/notebooks/PageService';
import {
  listVersions,
  readVersion,
} from '../../src/services/notebooks/PageVersionService';
import {findPages} from '../../src/services/notebooks/SearchService';
import {readAccess} from '../../src/services/settings/AccessService';
import {addEveryRecord} from '../everyRecord';
import {openTestDatabase} from '../testDatabase';
import {exportOf} from '../transfer';

const releases = readdirSync(__dirname)
  .filter(file => file.endsWith('.sqlite'))
  .map(file => file.replace('.sqlite', ''));

// SQLite keeps its own table for a dropped AUTOINCREMENT until a file is rebuilt.
const schemaOf = ({sqlite}) =>
  sqlite
    .prepare(
      'SELECT name, sql FROM sqlite_schema WHERE name <> ? ORDER BY name',
    )
    .all('sqlite_sequence');

test('this release has its database', () => {
  expect(releases).toContain(version);
});

describe.each(releases)('a database written by %s', release => {
  const written = require(`./${release}.json`);
  let folder, opened;

  beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), 'release-'));
    const copy = join(folder, 'content.sqlite');
    copyFileSync(join(__dirname, `${release}.sqlite`), copy);
    opened = await openTestDatabase(copy);
    opened.clock.time = Date.parse(written.exportedAt);
  });

  afterEach(() => {
    opened.sqlite.close();
    rmSync(folder, {recursive: true});
  });

  test('opens whole', async () => {
    const {context} = opened;
    const json = await exportOf(context);
    expect(JSON.parse(json)).toMatchObject(written);

    // What an export leaves out.
    const [notebook] = written.notebooks;
    const pageId = notebook.pages[0].id;
    const [{id: versionId}] = await listVersions(context, pageId);
    const {title, body} = await readVersion(context, pageId, versionId);
    expect([title, bodyToHtml(body)]).toEqual(['Draft', '<p>Earlier</p>']);
    expect(await listDeletedPages(context, notebook.id)).toMatchObject([
      {title: 'Weeds', preview: 'Thrown out'},
    ]);
    expect((await findPages(context, {query: 'cafe'})).results).toMatchObject([
      {pageId},
    ]);
    expect(await readTimer(context)).toMatchObject({
      status: 'paused',
      remainingSec: 1199,
      focusCountInCycle: 1,
    });
    expect(await readAccess(context)).toMatchObject({
      status: 'active',
      productId: 'yearly',
    });
  });

  test("has a new install's tables, and takes new records", async () => {
    expect(schemaOf(opened)).toEqual(schemaOf(await openTestDatabase()));
    await addEveryRecord(opened);
    expect(opened.sqlite.pragma('integrity_check', {simple: true})).toBe('ok');
    expect(opened.sqlite.pragma('foreign_key_check')).toEqual([]);
  });
});
