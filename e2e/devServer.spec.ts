import {resolve} from 'node:path';
import {App, expect, test} from './support';

// Vite serves modules quite differently from how it builds them.
test('the server behind `npm run web` runs the app', async ({page}) => {
  test.setTimeout(180_000);
  page.setDefaultNavigationTimeout(150_000);
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: resolve(__dirname, '../web/vite.config.mts'),
    // Its own, so as not to disturb a server that is already running.
    cacheDir: resolve(__dirname, '../node_modules/.vite-test'),
    logLevel: 'error',
    server: {port: 0, watch: null},
  });
  try {
    await server.listen();
    const app = new App(page);
    await app.open(server.resolvedUrls.local[0]);
    await app.openTab('Notebooks');
    await expect(app.button('New notebook')).toBeVisible();
    app.expectNoProblems();
  } finally {
    await server.close();
  }
});
