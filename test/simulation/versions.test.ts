import {
  MAX_VERSIONS,
  listVersions,
} from '../../src/services/notebooks/PageVersionService';
import {READ_ONLY_MESSAGE, SAVE_FAILED_MESSAGE} from '../../src/services/write';
import {startEditing, wait} from './simulatedPhone';

const VISIT_GAP_MS = 5 * 60_000;
const PROSE = 'The tide was out and the boats lay on their sides.';

const typeAndSave = async (phone, text) => {
  phone.editor.type(text);
  await wait(1100);
};

const restoreNewest = async phone => {
  const [page] = phone.pageIds;
  const [newest] = await listVersions(phone.context, page);
  return phone.drafts.restoreVersion(page, newest.id);
};

test('a page is kept as it was before each visit and after each long pause', async () => {
  const phone = await startEditing('<p>a</p>');
  const [page] = phone.pageIds;
  await typeAndSave(phone, 'b');
  await typeAndSave(phone, 'c');
  await wait(VISIT_GAP_MS);
  await typeAndSave(phone, 'd');
  await phone.leave();
  phone.session.open(page);
  await wait(50);
  await typeAndSave(phone, 'e');
  expect(phone.versions(page)).toEqual([
    '<p>a</p>',
    '<p>abc</p>',
    '<p>abcd</p>',
  ]);
});

test.each([
  ['deleting it all', editor => editor.deleteSelection(), [`<p>${PROSE}</p>`]],
  [
    'replacing it with as much',
    editor => editor.type('x'.repeat(60)),
    [`<p>${PROSE}</p>`],
  ],
  ['only formatting it', editor => editor.command('bold'), []],
])('within a visit, %s', async (_name, change, expected) => {
  const phone = await startEditing('');
  await typeAndSave(phone, PROSE);
  phone.editor.selectAll();
  change(phone.editor);
  await wait(1100);
  expect(phone.versions(phone.pageIds[0])).toEqual(expected);
});

describe('a run of removals', () => {
  const LONG = PROSE.repeat(5);

  const holdBackspace = async (phone, keys) => {
    for (let key = 0; key < keys; key += 1) {
      phone.editor.backspace();
      await wait(50);
    }
  };

  test('that empties the page over many saves keeps the whole text, once', async () => {
    const phone = await startEditing('');
    await typeAndSave(phone, LONG);
    await holdBackspace(phone, LONG.length);
    await phone.leave();
    expect(phone.commits).toBeGreaterThan(5);
    expect(phone.stored(phone.pageIds[0]).html).toBe('<p></p>');
    expect(phone.versions(phone.pageIds[0])).toEqual([`<p>${LONG}</p>`]);
  });

  test('goes on through the keys that only take a line out of its list', async () => {
    const phone = await startEditing('');
    phone.editor.command('bullet');
    await typeAndSave(phone, `${PROSE}\n`.repeat(5));
    const list = phone.editor.html();
    await holdBackspace(phone, 120);
    await phone.leave();
    const [version, ...others] = phone.versions(phone.pageIds[0]);
    expect(version.split(PROSE)).toHaveLength(list.split(PROSE).length);
    expect(others).toEqual([]);
  });

  test.each([
    [LONG, 99, 0],
    [LONG, 100, 1],
    [PROSE, 25, 0],
    [PROSE, 26, 1],
    ['Teh', 3, 0],
  ])('on "%s", of %i keys, makes %i', async (text, keys, count) => {
    const phone = await startEditing('');
    phone.editor.type(text);
    await holdBackspace(phone, keys);
    await phone.leave();
    expect(phone.versions(phone.pageIds[0])).toHaveLength(count);
  });

  test('ends with typing, so corrected typos never add up', async () => {
    const phone = await startEditing('');
    for (let typo = 0; typo < 60; typo += 1) {
      phone.editor.type('teh');
      await holdBackspace(phone, 2);
      phone.editor.type('he ');
    }
    await phone.leave();
    expect(phone.versions(phone.pageIds[0])).toEqual([]);
  });

  test('is not made by moving a long line', async () => {
    const phone = await startEditing('');
    await typeAndSave(phone, `${LONG}\n${LONG.toUpperCase()}`);
    phone.editor.command('moveUp');
    await phone.leave();
    expect(phone.stored(phone.pageIds[0]).html).toMatch(/^<p>THE/);
    expect(phone.versions(phone.pageIds[0])).toEqual([]);
  });

  test('keeps each text that was replaced before it was ever saved', async () => {
    const phone = await startEditing('');
    for (const text of [PROSE, 'Gulls stood about on the mud.', 'x']) {
      phone.editor.selectAll();
      phone.editor.type(text);
    }
    await phone.leave();
    expect(phone.versions(phone.pageIds[0])).toEqual([
      `<p>${PROSE}</p>`,
      '<p>Gulls stood about on the mud.</p>',
    ]);
  });

  test('keeps text that was typed and wiped while writes failed', async () => {
    const phone = await startEditing('');
    phone.isDiskFailing = true;
    await typeAndSave(phone, PROSE);
    phone.editor.selectAll();
    phone.editor.deleteSelection();
    await wait(5000);
    expect(phone.screen().status).toBe('unsaved');
    await phone.leave();
    phone.isDiskFailing = false;
    await wait(8000);
    expect(phone.versions(phone.pageIds[0])).toEqual([`<p>${PROSE}</p>`]);
  });
});

test('versions are bounded, and small edits never push out the longest', async () => {
  const phone = await startEditing(`<p>${PROSE}</p>`);
  phone.editor.selectAll();
  for (let visit = 0; visit < 25; visit += 1) {
    await typeAndSave(phone, 'x');
    await wait(VISIT_GAP_MS);
  }
  const versions = phone.versions(phone.pageIds[0]);
  expect(versions).toHaveLength(MAX_VERSIONS);
  expect(versions[0]).toBe(`<p>${PROSE}</p>`);
  expect(versions.at(-1)).toBe(`<p>${'x'.repeat(24)}</p>`);
});

test('a restore reloads the editor, and can itself be undone', async () => {
  const phone = await startEditing('<p>old</p>');
  const [page] = phone.pageIds;
  phone.editor.retitle('Later');
  await typeAndSave(phone, 'er');
  expect(await restoreNewest(phone)).toEqual({isTitleChanged: true, title: ''});
  await wait(50);
  expect(phone.editor.html()).toBe('<p>old</p>');
  expect(phone.editor.title()).toBe('');
  expect(phone.stored(page)).toMatchObject({title: '', html: '<p>old</p>'});
  await restoreNewest(phone);
  expect(phone.stored(page)).toMatchObject({
    title: 'Later',
    html: '<p>older</p>',
  });
});

test.each([
  ['the disk fails', phone => (phone.isDiskFailing = true), 'disk'],
  ['access has lapsed', phone => phone.setExpired(true), READ_ONLY_MESSAGE],
])('a restore changes nothing when %s', async (_name, hinder, message) => {
  const phone = await startEditing('<p>old</p>');
  await typeAndSave(phone, 'er');
  hinder(phone);
  await expect(restoreNewest(phone)).rejects.toThrow(message);
  await wait(50);
  expect(phone.editor.html()).toBe('<p>older</p>');
  expect(phone.screen().status).toBe('saved');
  phone.isDiskFailing = false;
  await wait(20_000);
  expect(phone.stored(phone.pageIds[0]).html).toBe('<p>older</p>');
  expect(phone.toasts).toEqual([]);
});

test('a patch that crosses a restore becomes a version', async () => {
  const phone = await startEditing('<p>old</p>');
  const [page] = phone.pageIds;
  await typeAndSave(phone, 'er');
  phone.editor.compose(' still');
  expect((await restoreNewest(phone)).isTitleChanged).toBe(false);
  await wait(2000);
  expect(phone.editor.html()).toBe('<p>old</p>');
  expect(phone.stored(page).html).toBe('<p>old</p>');
  expect(phone.versions(page).at(-1)).toBe('<p>older still</p>');
});

test('versions that wait for the disk are bounded, and the longest stays', async () => {
  const phone = await startEditing('');
  phone.isDiskFailing = true;
  for (let text = 0; text < 50; text += 1) {
    phone.editor.selectAll();
    phone.editor.type(
      String.fromCharCode(0x410 + text).repeat(text === 5 ? 900 : 20),
    );
  }
  await phone.leave();
  phone.isDiskFailing = false;
  await wait(8000);
  const versions = phone.versions(phone.pageIds[0]);
  expect(versions).toHaveLength(MAX_VERSIONS);
  expect(versions).toContain(`<p>${'\u0415'.repeat(900)}</p>`);
});

test('on a full disk, replaced text stays stored, and becomes a version once there is room', async () => {
  const numbered = (word, length) =>
    Array.from({length}, (_, at) => word + at)
      .join(' ')
      .slice(0, length);
  const old = `<p>${numbered('old', 36_000)}</p>`;
  const phone = await startEditing(old);
  const [page] = phone.pageIds;
  phone.fillDisk();
  phone.editor.selectAll();
  await typeAndSave(phone, numbered('new', 28_000));
  expect(phone.screen().status).toBe('unsaved');
  expect(phone.toasts).toEqual([SAVE_FAILED_MESSAGE]);

  await phone.leave();
  await wait(60_000);
  expect(phone.drafts.getSnapshot().unsavedPageIds).toEqual([page]);
  expect(phone.stored(page).html).toBe(old);
  phone.freeDisk();
  await wait(8000);
  expect(phone.stored(page).html).toBe(`<p>${numbered('new', 28_000)}</p>`);
  expect(phone.versions(page)).toEqual([old]);
  expect(phone.drafts.getSnapshot().unsavedPageIds).toEqual([]);
  expect(phone.drafts.countDrafts()).toBe(0);
});
