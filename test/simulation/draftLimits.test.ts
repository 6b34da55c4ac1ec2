import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {createNotebook} from '../../src/services/NotebookService';
import {PAGE_OVER_LIMIT_MESSAGE} from '../../src/services/PageContentService';
import {
  deletePage,
  deletePageForGood,
  movePageToNotebook,
  restorePage,
} from '../../src/services/PageService';
import {READ_ONLY_MESSAGE} from '../../src/services/write';
import {startEditing, startPhone, wait} from './simulatedPhone';

const replaceFirstLine = (phone, html) =>
  phone.editor.reportChange({from: 0, removed: 1, lines: [{kind: 'p', html}]});

describe('when access has lapsed', () => {
  test('a page can be read but not changed, until access returns', async () => {
    const phone = await startPhone(['<p>A</p>']);
    const [page] = phone.pageIds;
    phone.setExpired(true);
    phone.session.open(page);
    await wait(50);
    expect(phone.editor.isEditable).toBe(false);

    phone.editor.retitle('No');
    replaceFirstLine(phone, 'from an editor that missed the lock');
    await expect(phone.drafts.renamePage(page, 'No')).rejects.toThrow(
      READ_ONLY_MESSAGE,
    );
    await wait(3000);
    expect(phone.commits).toBe(0);
    expect(phone.session.readLines()).toMatchObject([{html: 'A'}]);

    phone.setExpired(false);
    await wait(10);
    phone.editor.type('1');
    await phone.leave();
    expect(phone.stored(page).html).toBe('<p>A1</p>');
  });

  test('what was typed in time is saved, retries included, and nothing later', async () => {
    const phone = await startEditing('');
    phone.isDiskFailing = true;
    phone.editor.type('in ');
    phone.editor.compose('time');
    phone.setExpired(true);
    await wait(50);
    replaceFirstLine(phone, 'too late');
    await wait(5000);
    phone.isDiskFailing = false;
    await wait(8000);
    expect(phone.stored(phone.pageIds[0]).html).toBe('<p>in time</p>');
  });
});

describe('titles', () => {
  test('an overlong one says by how much, and holds up nothing else', async () => {
    const phone = await startEditing('');
    const [page] = phone.pageIds;
    phone.editor.retitle('😀'.repeat(120));
    phone.editor.retitle('😀'.repeat(123));
    phone.editor.type('milk');
    await phone.leave();
    await wait(60_000);
    expect(phone.stored(page)).toMatchObject({
      title: '😀'.repeat(120),
      html: '<p>milk</p>',
    });

    phone.session.open(page);
    await wait(50);
    expect(phone.screen()).toMatchObject({
      title: '😀'.repeat(123),
      titleError: 'Title is 3 characters over the limit of 120.',
      status: 'unsaved',
    });
    phone.editor.retitle(' Short ');
    await wait(1000);
    expect(phone.screen()).toMatchObject({title: ' Short ', status: 'saved'});
    expect(phone.stored(page).title).toBe('Short');
    expect(phone.toasts).toEqual([]);
  });

  test('a rename is not undone by an unsaved draft', async () => {
    const phone = await startEditing('');
    const [page] = phone.pageIds;
    phone.isDiskFailing = true;
    phone.editor.retitle('Old');
    phone.editor.type('milk');
    await phone.leave();
    await phone.drafts.renamePage(page, 'New');
    phone.isDiskFailing = false;
    await wait(8000);
    expect(phone.stored(page)).toMatchObject({
      title: 'New',
      html: '<p>milk</p>',
    });
    await expect(
      phone.drafts.renamePage(page, 'x'.repeat(121)),
    ).rejects.toThrow('1 character over');
  });

  test('changing one back during its save is not yet Saved', async () => {
    const phone = await startEditing('');
    phone.writeDelay = 500;
    phone.editor.retitle('Typo');
    await wait(1100);
    phone.editor.retitle('');
    expect(phone.screen().status).toBe('saving');
    await wait(2000);
    expect(phone.stored(phone.pageIds[0]).title).toBe('');
  });
});

test('a page at the size limit is saved, and one past it is kept unsaved', async () => {
  const phone = await startEditing('');
  const [page] = phone.pageIds;
  const fits = 'a'.repeat(MAX_PAGE_LENGTH - '<p></p>'.length);
  replaceFirstLine(phone, `${fits}b`);
  await wait(20_000);
  expect(phone.screen().status).toBe('unsaved');
  expect(phone.toasts).toEqual([PAGE_OVER_LIMIT_MESSAGE]);
  replaceFirstLine(phone, fits);
  await wait(2000);
  expect(phone.stored(page).html).toHaveLength(MAX_PAGE_LENGTH);
});

test('a patch is sanitised before it is stored', async () => {
  const phone = await startEditing('');
  replaceFirstLine(
    phone,
    'a\0b\ud83d<script>x</script><img src=x><em onclick="y">c',
  );
  await phone.leave();
  expect(phone.stored(phone.pageIds[0]).html).toBe('<p>ab\ufffd<em>c</em></p>');
});

test('a patch that does not fit the text keeps its words and reloads the page', async () => {
  const phone = await startEditing('<p>A</p>');
  phone.editor.reportChange({
    from: 5,
    removed: 1,
    lines: [{kind: 'p', html: 'B'}],
  });
  await wait(2000);
  expect(phone.editor.html()).toBe('<p>A</p><p>B</p>');
  expect(phone.stored(phone.pageIds[0]).html).toBe('<p>A</p><p>B</p>');
});

test('foreign HTML is left alone until it is edited, and then sanitised', async () => {
  const phone = await startPhone(['']);
  const [page] = phone.pageIds;
  const foreign = '<div>a&nbsp;<a href="x">b</a></div>';
  phone.sqlite
    .prepare('UPDATE page_contents SET content_html = ?')
    .run(foreign);
  phone.session.open(page);
  await wait(50);
  phone.editor.retitle('Title');
  await wait(2000);
  expect(phone.stored(page).html).toBe(foreign);

  phone.editor.reportChange({
    from: 1,
    removed: 0,
    lines: [{kind: 'p', html: 'c'}],
  });
  await wait(2000);
  expect(phone.stored(page).html).toBe('<p>a\u00a0b</p><p>c</p>');
  expect(phone.editor.opened).toBe(1);
});

describe('an unsaved draft', () => {
  const leaveUnsaved = async () => {
    const phone = await startEditing('');
    phone.isDiskFailing = true;
    phone.editor.type('milk');
    await phone.leave();
    phone.isDiskFailing = false;
    return {phone, context: phone.context, page: phone.pageIds[0]};
  };

  test('follows its page to another notebook and to Deleted pages', async () => {
    const {phone, context, page} = await leaveUnsaved();
    const other = await createNotebook(context, {name: 'Other', color: 'rose'});
    await movePageToNotebook(context, page, other);
    await deletePage(context, page);
    await wait(8000);
    await restorePage(context, page);
    expect(phone.stored(page).html).toBe('<p>milk</p>');
  });

  test('is dropped, and never called saved, once its page is gone for good', async () => {
    const {phone, context, page} = await leaveUnsaved();
    await deletePage(context, page);
    await deletePageForGood(context, page);
    await wait(8000);
    expect(phone.savedPageIds).toEqual([]);
    expect(phone.drafts.countDrafts()).toBe(0);
    phone.session.open(page);
    await wait(50);
    expect(phone.screen().phase).toBe('missing');
  });
});
