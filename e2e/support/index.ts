import {test as base} from './keptTab';
import {App} from './App';

export {expect} from '@playwright/test';
export {drag, longPress, swipe} from './touch';
export {App};

/** `app` is a fresh install. A page error or an outside request fails the test. */
export const test = base.extend<{app: App}>({
  app: async ({page}, run) => {
    const app = new App(page);
    await app.open();
    await run(app);
    app.expectNoProblems();
  },
});
