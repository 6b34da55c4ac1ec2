// Run once for each release: npx tsx test/releases/write.js
import {existsSync, writeFileSync} from 'node:fs';
import {format, resolveConfig} from 'prettier';
import {version} from '../../package.json';
import {
  createNotebook,
  deleteNotebook,
  setAddsAtTop,
} from '../../src/services/notebooks/NotebookService';
import {addPage} from '../../src/services/notebooks/PageService';
import {subscribe} from '../../src/services/settings/SubscriptionService';
import {saveTheme} from '../../src/services/settings/ThemeService';
import {addEveryRecord} from '../everyRecord';
import {openTestDatabase} from '../testDatabase';
import {exportOf} from '../transfer';

const writeRelease = async stem => {
  if (existsSync(`${stem}.sqlite`)) {
    throw new Error(`${stem}.sqlite exists. A released file never changes.`);
  }
  const {context, clock, sqlite} = await openTestDatabase(`${stem}.sqlite`);
  await addEveryRecord({context, clock});
  const journal = await createNotebook(context, {
    name: 'Journal',
    color: 'plum',
  });
  await setAddsAtTop(context, journal, true);
  await addPage(context, journal);
  await deleteNotebook(context, journal);
  await saveTheme(context, 'dark');
  await subscribe(context, 'yearly');
  const json = await exportOf(context);
  sqlite.close();
  const filepath = `${stem}.json`;
  const options = {...(await resolveConfig(filepath)), filepath};
  writeFileSync(filepath, await format(json, options));
};

writeRelease(`${__dirname}/${version}`);
