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
  await expect(page.getByRole('dialog')).toContainText(
    'Part of your data is damaged',
  );
  await app.button('OK').tap();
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

test('a page whose end was zeroed on disk is not shown as if it were whole', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.seed([{title: 'Page', html: '<p>One</p><p>Two</p>'}]);
  await app.sql(
    "UPDATE page_pieces SET html = CAST(substr(html, 1, 10) || x'0000' AS TEXT)",
  );
  await editor.openNotebook();
  await editor.row('Page').tap();
  await expect(page.getByText("Couldn't open this page")).toBeVisible();
});
