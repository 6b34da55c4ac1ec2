import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {UNSAVED_PAGES_MESSAGE} from '../../src/services/editor/DraftStore';
import {createNotebook} from '../../src/services/notebooks/NotebookService';
import {PAGE_OVER_LIMIT_MESSAGE} from '../../src/services/notebooks/PageContentService';
import {
  deletePage,
  deletePageForGood,
  movePageToNotebook,
  restorePage,
} from '../../src/services/notebooks/PageService';
import {READ_ONLY_MESSAGE} from '../../src/services/write';
import {delaying} from './routes';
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
  test('one is saved with the text, trimmed, and comes back in the load', async () => {
    const phone = await startEditing('<p>A</p>');
    const [page] = phone.pageIds;
    phone.editor.retitle('Shopping ');
    await wait(10);
    expect(phone.screen().status).toBe('saving');
    await wait(1000);
    expect(phone.stored(page)).toMatchObject({
      title: 'Shopping',
      html: '<p>A</p>',
    });
    expect(phone.editor.opened).toBe(1);
    phone.killView();
    await wait(50);
    expect(phone.editor.title()).toBe('Shopping ');
  });

  test('an overlong one, which the editor never sends, says by how much, and holds up nothing else', async () => {
    const phone = await startEditing('');
    const [page] = phone.pageIds;
    phone.editor.retitle('😀'.repeat(120));
    await wait(1100);
    phone.editor.reportChange(
      {from: 0, removed: 1, lines: [{kind: 'p', html: 'milk'}]},
      '😀'.repeat(123),
    );
    await wait(1100);
    expect(phone.stored(page)).toMatchObject({
      title: '😀'.repeat(120),
      html: '<p>milk</p>',
    });
    expect(phone.screen().status).toBe('unsaved');
    expect(phone.toasts).toEqual([
      'Title is 3 characters over the limit of 120.',
    ]);
    phone.editor.retitle('Short');
    await wait(1100);
    expect(phone.screen().status).toBe('saved');
  });

  test('a rename is not undone by an unsaved draft', async () => {
    const phone = await startEditing('');
    const [page] = phone.pageIds;
    phone.isDiskFailing = true;
    phone.editor.retitle('Old');
    phone.editor.type('milk');
    await phone.leave();
    await wait(50);
    phone.isDiskFailing = false;
    await phone.drafts.renamePage(page, 'New');
    await wait(8000);
    expect(phone.stored(page)).toMatchObject({
      title: 'New',
      html: '<p>milk</p>',
    });
    await expect(
      phone.drafts.renamePage(page, 'x'.repeat(121)),
    ).rejects.toThrow('1 character over');
  });

  test('a rename and a late patch to the text both stand', async () => {
    const phone = await startEditing('');
    const [page] = phone.pageIds;
    phone.route = delaying('patch', 900);
    phone.editor.type('milk');
    phone.session.close();
    await phone.drafts.renamePage(page, 'New');
    await wait(1000);
    expect(phone.stored(page)).toMatchObject({
      title: 'New',
      html: '<p>milk</p>',
    });
  });

  test('a rename that cannot be written fails once, and never takes effect', async () => {
    const phone = await startPhone(['<p>A</p>']);
    const [page] = phone.pageIds;
    phone.isDiskFailing = true;
    await expect(phone.drafts.renamePage(page, 'New')).rejects.toThrow('disk');
    phone.isDiskFailing = false;
    await wait(20_000);
    expect(phone.stored(page).title).toBe('');
    expect(phone.toasts).toEqual([]);
    expect(phone.drafts.countDrafts()).toBe(0);
  });

  test('changing one back during its save is not yet Saved', async () => {
    const phone = await startEditing('');
    phone.writeDelay = 500;
    phone.editor.retitle('Typo');
    await wait(1100);
    phone.editor.retitle('');
    await wait(10);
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

test('stored HTML with a wrong byte opens with its words, and is rewritten only when edited', async () => {
  const phone = await startPhone(['<p>one</p><p>two</p>']);
  const [page] = phone.pageIds;
  phone.sqlite.exec("UPDATE page_pieces SET html = '<p>one</p><r>two</p>'");
  phone.session.open(page);
  await wait(3000);
  expect(phone.screen()).toMatchObject({phase: 'ready', status: 'saved'});
  expect(phone.editor.html()).toContain('<p>one</p><p>two</p>');
  expect(phone.commits).toBe(0);

  phone.editor.type('!');
  await phone.leave();
  expect(phone.stored(page).html).toBe('<p>one</p><p>two!</p>');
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

describe('an import', () => {
  test('comes after the draft is saved, and the editor shows its text', async () => {
    const phone = await startEditing('<p>A</p>');
    const [page] = phone.pageIds;
    phone.editor.type('1');
    await wait(10);
    await phone.drafts.replacingPages(async () => {
      expect(phone.stored(page).html).toBe('<p>A1</p>');
      await phone.overwrite(page, '<p>B</p>');
    });
    await wait(50);
    phone.editor.type('2');
    await phone.leave();
    expect(phone.stored(page).html).toBe('<p>B2</p>');
  });

  test('is not overwritten by what is typed during it, which becomes a version', async () => {
    const phone = await startEditing('<p>A</p>');
    const [page] = phone.pageIds;
    await phone.drafts.replacingPages(async () => {
      phone.editor.type('1');
      await wait(5000);
      await phone.overwrite(page, '<p>B</p>');
    });
    await wait(2000);
    expect(phone.stored(page).html).toBe('<p>B</p>');
    expect(phone.versions(page)).toContain('<p>A1</p>');
  });

  test('is refused while a draft cannot be saved', async () => {
    const phone = await startEditing('<p>A</p>');
    const task = jest.fn();
    phone.isDiskFailing = true;
    phone.editor.type('1');
    await phone.leave();
    await expect(phone.drafts.replacingPages(task)).rejects.toThrow(
      UNSAVED_PAGES_MESSAGE,
    );
    expect(task).not.toHaveBeenCalled();
  });
});

test.each([
  ['nothing', () => {}, true],
  ['spaces', editor => editor.type(' \n '), true],
  ['a title', editor => editor.retitle('Milk'), false],
  ['a word', editor => editor.type('milk'), false],
  ['a composed word', editor => editor.compose('milk'), false],
  [
    'a sentence that was wiped',
    editor => {
      editor.type('Buy milk and eggs');
      editor.selectAll();
      editor.deleteSelection();
    },
    false,
  ],
])('whether a page left with %s is blank', async (_name, write, isBlank) => {
  const phone = await startEditing('');
  phone.route = delaying('patch', 900);
  write(phone.editor);
  phone.session.close();
  const answer = phone.session.isLeftBlank(phone.pageIds[0]);
  await wait(2000);
  expect(await answer).toBe(isBlank);
});
