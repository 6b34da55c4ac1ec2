import {
  MAX_VERSIONS,
  listVersions,
} from '../../src/services/PageVersionService';
import {READ_ONLY_MESSAGE} from '../../src/services/write';
import {startEditing, wait} from './simulatedPhone';

const SPELL_GAP_MS = 5 * 60_000;
const PROSE = 'The tide was out and the boats lay on their sides.';

const typeAndSave = async (phone, text) => {
  phone.editor.type(text);
  await wait(1100);
};

const restoreNewest = async phone => {
  const [page] = phone.pageIds;
  const [newest] = await listVersions(phone.context, page);
  await phone.drafts.restoreVersion(page, newest.id);
};

test('a page is kept as it was before each visit and after each long pause', async () => {
  const phone = await startEditing('<p>a</p>');
  const [page] = phone.pageIds;
  await typeAndSave(phone, 'b');
  await typeAndSave(phone, 'c');
  await wait(SPELL_GAP_MS);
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
])('within a spell, %s', async (_name, change, expected) => {
  const phone = await startEditing('');
  await typeAndSave(phone, PROSE);
  phone.editor.selectAll();
  change(phone.editor);
  await wait(1100);
  expect(phone.versions(phone.pageIds[0])).toEqual(expected);
});

test('versions are bounded, and small edits never push out the longest', async () => {
  const phone = await startEditing(`<p>${PROSE}</p>`);
  phone.editor.selectAll();
  for (let spell = 0; spell < 15; spell += 1) {
    await typeAndSave(phone, 'x');
    await wait(SPELL_GAP_MS);
  }
  const versions = phone.versions(phone.pageIds[0]);
  expect(versions).toHaveLength(MAX_VERSIONS);
  expect(versions[0]).toBe(`<p>${PROSE}</p>`);
  expect(versions.at(-1)).toBe(`<p>${'x'.repeat(14)}</p>`);
});

test('a restore reloads the editor, and can itself be undone', async () => {
  const phone = await startEditing('<p>old</p>');
  const [page] = phone.pageIds;
  phone.editor.retitle('Later');
  await typeAndSave(phone, 'er');
  await restoreNewest(phone);
  await wait(50);
  expect(phone.editor.html()).toBe('<p>old</p>');
  expect(phone.stored(page)).toMatchObject({title: '', html: '<p>old</p>'});
  await restoreNewest(phone);
  expect(phone.stored(page)).toMatchObject({
    title: 'Later',
    html: '<p>older</p>',
  });
});

test.each([
  [
    'the present text cannot be kept',
    phone => (phone.isDiskFailing = true),
    'disk',
  ],
  ['access has lapsed', phone => phone.setExpired(true), READ_ONLY_MESSAGE],
])('a restore changes nothing when %s', async (_name, hinder, message) => {
  const phone = await startEditing('<p>old</p>');
  await typeAndSave(phone, 'er');
  hinder(phone);
  await expect(restoreNewest(phone)).rejects.toThrow(message);
  await wait(50);
  expect(phone.editor.html()).toBe('<p>older</p>');
  expect(phone.screen().status).toBe('saved');
});

test('a patch that crosses a restore becomes a version', async () => {
  const phone = await startEditing('<p>old</p>');
  const [page] = phone.pageIds;
  await typeAndSave(phone, 'er');
  phone.editor.compose(' still');
  await restoreNewest(phone);
  await wait(2000);
  expect(phone.editor.html()).toBe('<p>old</p>');
  expect(phone.stored(page).html).toBe('<p>old</p>');
  expect(phone.versions(page).at(-1)).toBe('<p>older still</p>');
});

describe('a patch from a dead web view', () => {
  const dieWithPatchCrossing = async () => {
    const phone = await startEditing('<p>A</p>');
    phone.route = () => [900];
    phone.editor.type(' late');
    phone.route = () => [5];
    phone.killView();
    await wait(50);
    return phone;
  };

  test('joins the page if nothing was typed since', async () => {
    const phone = await dieWithPatchCrossing();
    await wait(900);
    expect(phone.editor.html()).toBe('<p>A late</p>');
  });

  test('becomes a version if something was', async () => {
    const phone = await dieWithPatchCrossing();
    const [page] = phone.pageIds;
    await typeAndSave(phone, ' new');
    expect(phone.stored(page).html).toBe('<p>A new</p>');
    expect(phone.versions(page)).toContain('<p>A late</p>');
  });
});

test('a version that does not fit on the disk waits, and the page is saved', async () => {
  const long = `<p>${PROSE.repeat(2000)}</p>`;
  const phone = await startEditing(long);
  const [page] = phone.pageIds;
  const used = phone.sqlite.pragma('page_count', {simple: true});
  phone.sqlite.pragma(`max_page_count = ${used + 2}`);
  await typeAndSave(phone, '!');
  expect(phone.stored(page).html).toMatch(/!<\/p>$/);
  expect(phone.screen().status).toBe('saved');
  expect(phone.versions(page)).toEqual([]);
  expect(phone.toasts).toEqual([]);

  phone.sqlite.pragma(`max_page_count = ${used * 10}`);
  await typeAndSave(phone, '?');
  expect(phone.versions(page)).toEqual([long]);
});
