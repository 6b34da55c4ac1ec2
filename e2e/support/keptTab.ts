/**
 * Opening a tab and compiling the app in it takes as long as most tests do. So
 * each worker keeps a tab for each kind of device, and wipes it between tests:
 * every test still starts on a blank page with nothing stored. A tab in which a
 * test has left a script of its own, such as a fake clock, is thrown away.
 */
import {chromium, test as base} from '@playwright/test';
import type {Page} from '@playwright/test';

/** Unlike about:blank, an empty page of the site keeps the site's process. */
const BLANK = '/blank.html';
const WATCHED_EVENTS = ['console', 'pageerror', 'request'];

/** Resolves with the names of the page's globals, where an added script shows. */
const goToBlank = async (page: Page) => {
  await page.goto(BLANK);
  return page.evaluate(() => Object.keys(window).join());
};

const openTab = async options => {
  // Only a profile on disk keeps compiled code. An empty path is a temporary one.
  const context = await chromium.launchPersistentContext('', options);
  return {context, options, globals: await goToBlank(context.pages()[0])};
};

/** Resolves with false if the tab can't be made as good as new. */
const wipeTab = async ({context, options, globals}) => {
  const [page, ...others] = context.pages();
  await Promise.all(others.map(other => other.close()));
  WATCHED_EVENTS.forEach(event => page.removeAllListeners(event));
  await page.unrouteAll();
  await context.unrouteAll();
  if ((await goToBlank(page)) !== globals) {
    return false;
  }
  const cdp = await context.newCDPSession(page);
  await cdp.send('Storage.clearDataForOrigin', {
    origin: options.baseURL,
    storageTypes: 'all',
  });
  await cdp.detach();
  await context.clearPermissions();
  await page.setViewportSize(options.viewport);
  await page.emulateMedia({colorScheme: 'light'});
  await page.mouse.move(-1, -1);
  return true;
};

export const test = base.extend({
  keptTabs: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern
    async ({}, run) => {
      const tabs = new Map();
      await run(tabs);
      await Promise.all([...tabs.values()].map(tab => tab.context.close()));
    },
    {scope: 'worker'},
  ],

  // An option that a test sets through `test.use` must be listed here.
  context: async (
    {
      keptTabs,
      launchOptions,
      baseURL,
      viewport,
      hasTouch,
      isMobile,
      timezoneId,
      userAgent,
      permissions,
    },
    run,
  ) => {
    const device = {viewport, hasTouch, isMobile, timezoneId, userAgent};
    const key = JSON.stringify(device);
    const tab =
      keptTabs.get(key) ??
      (await openTab({...launchOptions, ...device, baseURL}));
    keptTabs.delete(key);
    if (permissions) {
      await tab.context.grantPermissions(permissions);
    }
    await run(tab.context);
    if (await wipeTab(tab)) {
      keptTabs.set(key, tab);
    } else {
      await tab.context.close();
    }
  },

  page: ({context}, run) => run(context.pages()[0]),
});
