import {spawnSync} from 'node:child_process';
import {setTimeout as sleep} from 'node:timers/promises';
import {chromium} from '@playwright/test';
import {App, expect, test} from './support';
import {Editor} from './support/editor';

const KILLS = Number(process.env.KILLS ?? 3);
const MOST_LOST_MS = 3000;
const KEY_GAP_MS = 60;

const launch = async (profile, {launchOptions, baseURL, viewport}) => {
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions,
    baseURL,
    viewport,
  });
  const cdp = await context.browser().newBrowserCDPSession();
  const app = new App(context.pages()[0]);
  await app.open();
  const {processInfo} = await cdp.send('SystemInfo.getProcessInfo');
  const pids = processInfo.map(({id}) => String(id));

  // Every process goes at once, so that none has time to finish a write.
  const kill = async () => {
    const closed = context.waitForEvent('close');
    spawnSync('sh', ['-c', 'kill -KILL "$@"', 'kill', ...pids]);
    await closed;
  };
  return {app, editor: new Editor(app), context, kill};
};

const storedText = async editor =>
  (await editor.stored()).html.replace(/<\/?p>/g, '');

test('killing the browser in mid-typing loses at most three seconds', async ({
  launchOptions,
  baseURL,
  viewport,
}, testInfo) => {
  test.setTimeout(30_000 * (KILLS + 1));
  const start = () =>
    launch(testInfo.outputPath('profile'), {launchOptions, baseURL, viewport});
  let run = await start();
  await run.editor.seed([{title: 'Page'}]);
  const losses = [];

  for (let round = 0; round < KILLS; round += 1) {
    let typed = await storedText(run.editor);
    const typedAt = Array.from(typed, () => 0);
    await run.editor.openNotebook();
    await run.editor.openPage();
    await run.editor.focusEnd();

    // Longer than may be lost, and ending at another point of the save cycle each time.
    const end = Date.now() + 3500 + ((round * 770) % 2000);
    while (Date.now() < end) {
      await sleep(KEY_GAP_MS);
      const key = 'the quick brown fox '[typed.length % 20];
      typedAt.push(Date.now());
      await run.app.page.keyboard.type(key);
      typed += key;
    }
    const killedAt = Date.now();
    await run.kill();

    run = await start();
    expect(await run.app.sql('PRAGMA integrity_check')).toEqual([
      {integrity_check: 'ok'},
    ]);
    const kept = await storedText(run.editor);
    expect(kept).toBe(typed.slice(0, kept.length));
    losses.push(killedAt - (typedAt[kept.length] ?? killedAt));
  }
  await run.context.close();

  console.log(`Typing lost in ${KILLS} kills, in ms: ${losses.join(', ')}`);
  expect(Math.max(...losses)).toBeLessThanOrEqual(MOST_LOST_MS);
});
