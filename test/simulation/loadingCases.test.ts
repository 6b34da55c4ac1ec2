import {deletePage} from '../../src/services/notebooks/PageService';
import {listVersions} from '../../src/services/notebooks/PageVersionService';
import {delaying} from './routes';
import {startEditing, startPhone, wait} from './simulatedPhone';

describe('changing page', () => {
  test('a late edit and a composed word go to their own page', async () => {
    const phone = await startEditing('<p>A</p>', '<p>B</p>');
    const [a, b] = phone.pageIds;
    const untouched = phone.stored(b);
    phone.route = delaying('patch', 900);
    phone.editor.type('1');
    phone.editor.compose('2');
    phone.session.open(b);
    await wait(5000);
    expect(phone.stored(a).html).toBe('<p>A12</p>');
    expect(phone.stored(b)).toEqual(untouched);
  });

  test('coming back before a late edit arrives never shows the older text', async () => {
    const phone = await startEditing('<p>A</p>', '<p>B</p>');
    const [a, b] = phone.pageIds;
    phone.route = delaying('patch', 900);
    phone.editor.type('1');
    phone.session.open(b);
    await wait(20);
    phone.session.open(a);
    await wait(800);
    expect(phone.editor.html()).toBe('<p>B</p>');
    await wait(200);
    phone.editor.type('2');
    await wait(2000);
    expect(phone.stored(a).html).toBe('<p>A12</p>');
  });

  test('three in quick turn, the first late: text matches title, nothing is written', async () => {
    const phone = await startEditing('', '<p>A</p>', '<p>B</p>', '<p>C</p>');
    const [, a, b, c] = phone.pageIds;
    const mismatches = [];
    phone.session.subscribe(() => {
      const {phase, pageId} = phone.screen();
      if (phase === 'ready' && pageId !== phone.editor.page.pageId) {
        mismatches.push(pageId);
      }
    });
    phone.route = ({type, pageId}) => [
      type === 'load' && pageId === a ? 700 : 5,
    ];
    for (const pageId of [a, b, c]) {
      phone.session.open(pageId);
      await wait(30);
    }
    await wait(5000);
    expect(phone.screen()).toMatchObject({phase: 'ready', pageId: c});
    expect(phone.editor.html()).toBe('<p>C</p>');
    expect(mismatches).toEqual([]);
    expect(phone.commits).toBe(0);
  });

  test('a load that is resent opens the page once', async () => {
    const phone = await startPhone(['<p>A</p>']);
    phone.route = delaying('loaded', 2000);
    phone.session.open(phone.pageIds[0]);
    await wait(100);
    phone.editor.type('1');
    await wait(4000);
    expect(phone.editor.opened).toBe(1);
    expect(phone.stored(phone.pageIds[0]).html).toBe('<p>A1</p>');
  });

  test('200 pages in turn leave one draft in memory', async () => {
    const phone = await startEditing(...Array(200).fill('<p>A</p>'));
    for (const pageId of phone.pageIds) {
      phone.session.open(pageId);
      await wait(20);
      phone.editor.type('1');
    }
    await wait(20);
    expect(phone.drafts.countDrafts()).toBe(1);
  });
});

describe('between pages', () => {
  test('the web view waits blank, and is covered only until it says so', async () => {
    const phone = await startEditing('<p>A</p>', '<p>B</p>');
    phone.session.close();
    expect(phone.screen()).toMatchObject({phase: 'idle', isCovered: true});
    await wait(10);
    expect(phone.editor.page).toBeUndefined();
    expect(phone.drafts.countDrafts()).toBe(0);
    phone.session.open(phone.pageIds[1]);
    expect(phone.screen()).toMatchObject({isCovered: false, viewKey: 0});
    await wait(10);
    expect(phone.screen().phase).toBe('ready');
  });

  test('a page opened at once after another is covered until it is there', async () => {
    const phone = await startEditing('<p>A</p>', '<p>B</p>');
    phone.route = () => [200];
    phone.session.close();
    phone.session.open(phone.pageIds[1]);
    await wait(199);
    expect(phone.editor.html()).toBe('<p>A</p>');
    expect(phone.screen().isCovered).toBe(true);
    expect(phone.session.readLines()).toMatchObject([{html: 'B'}]);
    await wait(201);
    expect(phone.screen()).toMatchObject({phase: 'ready', isCovered: false});
  });

  test('a waiting web view sends and is sent nothing', async () => {
    const phone = await startPhone(['']);
    await wait(50);
    phone.route = jest.fn(() => [5]);
    await wait(60_000);
    expect(phone.route).not.toHaveBeenCalled();
    expect(phone.screen().phase).toBe('idle');
  });

  test.each([
    ['is ended again and again', 50],
    ['cannot even start', 0],
  ])('one that %s costs the next page nothing', async (_name, lifeMs) => {
    const phone = await startPhone(['<p>A</p>']);
    for (let death = 0; death < 6; death += 1) {
      await wait(lifeMs);
      phone.killView();
      expect(phone.screen().phase).toBe('idle');
    }
    phone.session.open(phone.pageIds[0]);
    await wait(20);
    expect(phone.screen().phase).toBe('ready');
  });

  test('opening the open page again loads nothing', async () => {
    const phone = await startPhone(['<p>A</p>']);
    for (let tap = 0; tap < 2; tap += 1) {
      phone.session.open(phone.pageIds[0], {line: 0, offset: 1});
      await wait(50);
    }
    expect(phone.editor.opened).toBe(1);
  });
});

describe('reading only', () => {
  test('a version is shown apart from its page, and cannot change it', async () => {
    const phone = await startEditing('<p>old</p>');
    const [pageId] = phone.pageIds;
    phone.editor.type('er');
    await wait(1100);
    const [{id: versionId}] = await listVersions(phone.context, pageId);
    phone.session.openReadOnly({pageId, versionId});
    expect(phone.screen().isCovered).toBe(true);
    await wait(10);
    expect(phone.screen()).toMatchObject({phase: 'ready', isCovered: false});
    expect(phone.editor.page).toMatchObject({
      html: '<p>old</p>',
      isReadOnly: true,
    });
    expect(phone.editor.page.pageId).not.toBe(pageId);

    phone.editor.reportChange({from: 0, removed: 1, lines: []});
    await wait(2000);
    phone.session.open(pageId);
    await wait(10);
    expect(phone.editor.page).toMatchObject({
      html: '<p>older</p>',
      isReadOnly: false,
    });

    phone.session.openReadOnly({pageId, versionId: versionId + 1});
    await wait(10);
    expect(phone.screen().phase).toBe('missing');
  });

  test('a deleted page shows its text, also when access has lapsed', async () => {
    const phone = await startPhone(['<p>A</p><p>B</p>']);
    const [pageId] = phone.pageIds;
    await deletePage(phone.context, pageId);
    phone.setExpired(true);
    phone.session.openReadOnly({pageId});
    await wait(50);
    expect(phone.editor.page).toMatchObject({
      html: '<p>A</p><p>B</p>',
      isReadOnly: true,
    });
  });
});

test('a report reaches only those who listen for its type', async () => {
  const phone = await startEditing('');
  const listener = jest.fn();
  const stop = phone.session.on('tooLarge', listener);
  phone.editor.type('milk');
  await wait(10);
  phone.view.handle.receive({type: 'found', count: 0, current: 0});
  phone.view.handle.receive({type: 'tooLarge'});
  stop();
  phone.view.handle.receive({type: 'tooLarge'});
  expect(listener.mock.calls).toEqual([[{type: 'tooLarge'}]]);
});

test('a page that could not be read is read again on Retry', async () => {
  const phone = await startPhone(['<p>A</p>']);
  jest.spyOn(phone.context.db, 'query').mockRejectedValueOnce(new Error('I/O'));
  phone.session.open(phone.pageIds[0]);
  await wait(50);
  expect(phone.screen().phase).toBe('failed');
  phone.session.retry();
  await wait(50);
  expect(phone.editor.html()).toBe('<p>A</p>');
});

test('leaving a page that failed to load still saves a very late patch', async () => {
  const phone = await startEditing('<p>A</p>', '<p>B</p>');
  phone.route = delaying('patch', 15_000);
  phone.editor.type('1');
  phone.session.open(phone.pageIds[1]);
  await wait(11_000);
  expect(phone.screen().phase).toBe('failed');
  expect(await phone.leave()).toBe(0);
  await wait(5000);
  expect(phone.stored(phone.pageIds[0]).html).toBe('<p>A1</p>');
});

describe('the web view', () => {
  test('comes back from two deaths with the latest text and place', async () => {
    const phone = await startEditing('<p>top</p><p>v</p>');
    phone.editor.type('2');
    await wait(10);
    phone.killView();
    phone.killView();
    await wait(50);
    expect(phone.editor.page.place.line).toBe(1);
    phone.editor.type('!');
    await phone.leave();
    expect(phone.stored(phone.pageIds[0]).html).toBe('<p>top</p><p>v2!</p>');
  });

  test('is remounted if its page starts again by itself', async () => {
    const phone = await startEditing('<p>A</p>');
    phone.view.handle.receive({type: 'ready', instance: 'another'});
    await wait(50);
    expect(phone.screen()).toMatchObject({phase: 'ready', viewKey: 1});
  });

  test('that is ready 3 seconds late overwrites nothing', async () => {
    const phone = await startPhone(['<p>A</p>']);
    phone.route = delaying('ready', 3000);
    phone.session.open(phone.pageIds[0]);
    await wait(1000);
    phone.drafts.setAppActive(false);
    await phone.leave();
    await wait(20_000);
    expect(phone.commits).toBe(0);
  });

  test('that dies in the background gets its 10 seconds after the return', async () => {
    const phone = await startEditing('<p>A</p>');
    phone.route = () => [];
    phone.drafts.setAppActive(false);
    phone.killView();
    await wait(60_000);
    phone.drafts.setAppActive(true);
    await wait(9000);
    expect(phone.screen().phase).toBe('loading');
    await wait(1000);
    expect(phone.screen().phase).toBe('failed');
  });

  test.each([
    ['never answers', () => wait(10_000)],
    ['reports an error', phone => phone.view.handle.failed()],
    ['keeps dying', phone => [1, 2, 3, 4].forEach(phone.killView)],
  ])('that %s offers Retry, and nothing is written', async (_name, fail) => {
    const phone = await startPhone(['<p>A</p>']);
    const [page] = phone.pageIds;
    phone.route = () => [];
    phone.session.open(page);
    await wait(0);
    await fail(phone);
    expect(phone.screen().phase).toBe('failed');
    await wait(1000);
    expect(phone.commits).toBe(0);

    phone.route = () => [5];
    phone.session.retry();
    await wait(50);
    expect(phone.screen().phase).toBe('ready');
  });
});
