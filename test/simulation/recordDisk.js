import {bodyToHtml} from '../../src/database/pages/pageBody';
import {readPage} from '../../src/services/notebooks/PageContentService';
import {
  listVersions,
  readVersion,
} from '../../src/services/notebooks/PageVersionService';

/**
 * What the database holds, read through the services after each commit, so that
 * a test can look without waiting. It also remembers versions that the bound on
 * their number has since pushed out.
 */
export const recordDisk = async (context, pageIds) => {
  const records = new Map(pageIds.map(id => [id, {everKept: new Map()}]));

  const read = async pageId => {
    const record = records.get(pageId);
    const page = await readPage(context, pageId);
    const [row] = await context.db.query(
      'SELECT updated_at AS updatedAt FROM pages WHERE id = ?',
      [pageId],
    );
    record.stored = page && {
      title: page.title,
      html: bodyToHtml(page.body),
      ...row,
    };
    record.versions = [];
    for (const listed of await listVersions(context, pageId)) {
      // SQLite may give a new version the id of one that was deleted.
      const key = JSON.stringify(listed);
      if (!record.everKept.has(key)) {
        const {body} = await readVersion(context, pageId, listed.id);
        record.everKept.set(key, bodyToHtml(body));
      }
      record.versions.unshift(record.everKept.get(key));
    }
  };

  for (const pageId of pageIds) {
    await read(pageId);
  }
  return {
    update: async statements => {
      const params = new Set(statements.flatMap(each => each.params ?? []));
      for (const pageId of pageIds.filter(id => params.has(id))) {
        await read(pageId);
      }
    },
    stored: pageId => records.get(pageId).stored,
    /** Oldest first. */
    versions: pageId => records.get(pageId).versions,
    everKept: pageId => [...records.get(pageId).everKept.values()],
  };
};
