import {FLUSH_TIMEOUT_MS} from '../../src/services/editor/EditorSession';
import {SAVE_FAILED_MESSAGE} from '../../src/services/write';
import {delaying, losingFirst} from './routes';
import {startEditing, wait} from './simulatedPhone';

describe('when a page saves', () => {
  test('1 second after typing stops', async () => {
    const phone = await startEditing('');
    const [page] = phone.pageIds;
    phone.editor.type('milk');
    await wait(1000);
    expect(phone.screen().status).toBe('saving');
    expect(phone.stored(page).html).toBe('<p></p>');
    await wait(5);
    expect(phone.screen().status).toBe('saved');
    expect(phone.stored(page).html).toBe('<p>milk</p>');
    expect(phone.savedPageIds).toEqual([page]);
  });

  test('every 2 seconds of unbroken typing', async () => {
    const phone = await startEditing('');
    for (let key = 0; key < 35; key += 1) {
      phone.editor.type('a');
      await wait(190);
    }
    expect(phone.commits).toBe(3);
  });

  test('with no timer once the app is not active', async () => {
    const phone = await startEditing('');
    const [page] = phone.pageIds;
    phone.editor.type('milk');
    await wait(5);
    phone.editor.type('y');
    phone.drafts.setAppActive(false);
    await wait(0);
    expect(phone.stored(page).html).toBe('<p>milk</p>');
    await wait(5);
    expect(phone.stored(page).html).toBe('<p>milky</p>');
  });
});

describe.each([
  ['going back', phone => phone.leave()],
  ['an error screen', phone => phone.session.close()],
  ['changing page', phone => phone.session.open(phone.pageIds[1])],
  ['going to the background', phone => phone.drafts.setAppActive(false)],
  ['access lapsing', phone => phone.setExpired(true)],
])('%s', (_name, goAway) => {
  test('saves the title, and text that is still crossing the bridge', async () => {
    const phone = await startEditing('', '');
    phone.route = () => [80];
    phone.editor.retitle('milk');
    phone.editor.type('milk');
    await goAway(phone);
    await wait(80);
    expect(phone.stored(phone.pageIds[0])).toMatchObject({
      title: 'milk',
      html: '<p>milk</p>',
    });
  });
});

describe('leaving', () => {
  test('waits for a composed word', async () => {
    const phone = await startEditing('');
    phone.editor.compose('한글');
    expect(await phone.leave()).toBeLessThan(50);
    expect(phone.stored(phone.pageIds[0]).html).toBe('<p>한글</p>');
  });

  test.each(['patch', 'finish', 'finished'])(
    'survives a lost %s',
    async type => {
      const phone = await startEditing('');
      phone.route = losingFirst(type);
      phone.editor.compose('milk');
      expect(await phone.leave()).toBeLessThan(500);
      expect(phone.stored(phone.pageIds[0]).html).toBe('<p>milk</p>');
    },
  );

  test('waits for a paste that takes seconds to cross, so the web view can go', async () => {
    const phone = await startEditing('');
    phone.route = delaying('patch', 4000);
    phone.editor.type('milk');
    expect(await phone.leave()).toBe(4000);
    phone.killView();
    expect(phone.stored(phone.pageIds[0]).html).toBe('<p>milk</p>');
  });

  test('gives up on a silent editor, whose patch is saved when it does come', async () => {
    const phone = await startEditing('');
    phone.route = delaying('patch', 30_000);
    phone.editor.type('milk');
    expect(await phone.leave()).toBe(FLUSH_TIMEOUT_MS);
    await wait(30_000);
    expect(phone.stored(phone.pageIds[0]).html).toBe('<p>milk</p>');
  });

  test('takes one round trip when nothing is pending, and none when locked', async () => {
    const phone = await startEditing('<p>A</p>');
    expect(await phone.leave()).toBe(10);
    phone.setExpired(true);
    phone.session.open(phone.pageIds[0]);
    await wait(50);
    expect(await phone.leave()).toBe(0);
  });
});

test('a slow save does not mark later typing as saved', async () => {
  const phone = await startEditing('');
  const [page] = phone.pageIds;
  phone.writeDelay = 2000;
  phone.editor.type('pasted');
  await wait(2500);
  phone.editor.type('xyz');
  await wait(600);
  expect(phone.stored(page).html).toBe('<p>pasted</p>');
  expect(phone.screen().status).toBe('saving');
  await wait(2500);
  expect(phone.stored(page).html).toBe('<p>pastedxyz</p>');
  expect(phone.screen().status).toBe('saved');
});

test('the status is Saving while a patch is known to be missing', async () => {
  const phone = await startEditing('');
  phone.route = losingFirst('patch');
  phone.editor.type('a');
  phone.editor.type('b');
  await wait(10);
  expect(phone.screen().status).toBe('saving');
  await wait(1500);
  expect(phone.stored(phone.pageIds[0]).html).toBe('<p>ab</p>');
});

test('a failed write keeps the text, warns once and retries', async () => {
  const phone = await startEditing('');
  const [page] = phone.pageIds;
  phone.isDiskFailing = true;
  for (const text of ['a', 'b']) {
    phone.editor.type(text);
    await wait(1500);
  }
  phone.editor.type('c');
  await wait(10);
  expect(phone.screen().status).toBe('unsaved');

  await phone.leave();
  await wait(60_000);
  expect(phone.log).toHaveBeenCalledWith(expect.stringContaining('disk I/O'));
  expect(phone.drafts.getSnapshot().unsavedPageIds).toEqual([page]);
  expect(phone.drafts.readUnsaved()).toEqual([
    {pageId: page, title: '', html: '<p>abc</p>'},
  ]);
  phone.session.open(page);
  await wait(50);
  expect(phone.editor.html()).toBe('<p>abc</p>');
  expect(phone.toasts).toEqual([SAVE_FAILED_MESSAGE]);

  phone.isDiskFailing = false;
  await wait(8000);
  expect(phone.screen().status).toBe('saved');
  expect(phone.stored(page).html).toBe('<p>abc</p>');
});

test('Undo after a saved wipe brings everything back, ticks too', async () => {
  const list = '<h1>Shop</h1><ul><li data-checked="true"><p>milk</p></li></ul>';
  const phone = await startEditing(list);
  phone.editor.selectAll();
  phone.editor.deleteSelection();
  await wait(2000);
  expect(phone.stored(phone.pageIds[0]).html).not.toContain('milk');
  phone.editor.command('undo');
  await wait(2000);
  expect(phone.stored(phone.pageIds[0]).html).toBe(list);
});

test('the place outlasts a relaunch, and is no edit', async () => {
  const phone = await startEditing('<p>line</p>'.repeat(300));
  const [page] = phone.pageIds;
  const before = phone.stored(page);
  phone.editor.reportPlace({line: 150, offset: 2});
  await wait(10);
  expect(phone.screen().status).toBe('saved');
  await phone.leave();
  phone.launch();
  phone.session.open(page);
  await wait(50);
  expect(phone.editor.page.place).toEqual({line: 150, offset: 2});
  expect(phone.stored(page)).toEqual(before);

  phone.session.open(page, {line: 7, offset: 1});
  await wait(50);
  expect(phone.editor.page.place).toEqual({line: 7, offset: 1});
});
