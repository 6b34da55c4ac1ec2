import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {seededLines, seededRandom} from '../../../bench/seededPages';
import {openTestDatabase} from '../../../test/testDatabase';
import {createNotebook} from '../../services/notebooks/NotebookService';
import {
  readPageHtml,
  savePage,
} from '../../services/notebooks/PageContentService';
import {addPage} from '../../services/notebooks/PageService';
import {findPages} from '../../services/notebooks/SearchService';
import {bodyOf, bodyToHtml} from './pageBody';
import {isDamage} from './storedPieces';

jest.mock('../../utils/reportError');

test('a block of zeros in any text costs only the pages that lay in it', async () => {
  const {sqlite, context} = await openTestDatabase();
  const notebook = await createNotebook(context, {name: 'N', color: 'sage'});
  const random = seededRandom(1);
  const pages = new Map();
  for (let count = 0; count < 12; count += 1) {
    const long = {kind: 'p', html: `${'long '.repeat(count * 100)}needle`};
    const body = bodyOf([...seededLines(random, 300), long]);
    const id = await addPage(context, notebook);
    await savePage(context, id, {body});
    pages.set(id, bodyToHtml(body));
  }
  const blocks = sqlite
    .prepare(
      `SELECT name, pgoffset AS start, pgsize AS size FROM dbstat
       WHERE name IN ('page_pieces', 'page_search') AND pagetype <> 'internal'`,
    )
    .all();
  const folder = mkdtempSync(join(tmpdir(), 'damage-'));

  for (const {name, start, size} of blocks) {
    const file = join(folder, `${start}.sqlite`);
    writeFileSync(file, sqlite.serialize().fill(0, start, start + size));
    const damaged = await openTestDatabase(file);
    const readable = [];
    for (const [id, html] of pages) {
      const read = await readPageHtml(damaged.context, id).catch(isDamage);
      expect([html, true]).toContain(read);
      readable.push(...(read === html ? [id] : []));
    }
    const {results} = await findPages(damaged.context, {query: 'needle'});
    expect(readable).toEqual(
      expect.arrayContaining(results.map(({pageId}) => pageId)),
    );
    expect(readable.length < pages.size).toBe(name === 'page_pieces');
    expect(results.length).toBeGreaterThanOrEqual(pages.size - 5);
    damaged.sqlite.close();
  }
  rmSync(folder, {recursive: true});
}, 30_000);
