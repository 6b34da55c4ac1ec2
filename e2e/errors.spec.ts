import {readFile} from 'node:fs/promises';
import {expect, test} from './support';
import {Editor} from './support/editor';
import {hinderWrites} from './support/faults';

test('a screen that fails says so, and unsaved text is exported and saved', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const log = [];
  page.on('console', message => log.push(message.text()));
  await editor.start();
  await editor.focusEnd();
  await hinderWrites(page, {isFailing: true});
  await page.keyboard.type('Private words');
  await expect(editor.status).toHaveText('Not saved');
  await editor.leave();

  // Any change that fails still has the notebooks read again.
  await app.sql("UPDATE notebooks SET color = 'slatf'");
  await app.button('Add page').tap();
  await expect(
    page.getByRole('heading', {name: 'Something went wrong'}),
  ).toBeVisible();
  const download = page.waitForEvent('download');
  await app.button('Export all data').tap();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Private words',
  );
  await hinderWrites(page, {});
  await editor.expectStored('<p>Private words</p>');
  expect(log.join('\n')).toContain('Showing a screen failed. TypeError');
  expect(log.join('\n')).not.toContain('Private');

  await app.button('Back').tap();
  await app.openTab('Lists');
  await expect(page.getByText('No lists yet')).toBeVisible();
  await app.openTab('Notebooks');
  await app.sql("UPDATE notebooks SET color = 'slate'");
  await app.button('Try again').tap();
  await expect(editor.row('Notes')).toBeVisible();
});
