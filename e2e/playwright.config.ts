import {resolve} from 'node:path';
import {defineConfig} from '@playwright/test';
import {findChromium} from '../scripts/chromium';

const root = resolve(__dirname, '..');
const port = Number(process.env.E2E_PORT ?? 4173);
const folder = resolve(root, process.env.E2E_DIR ?? 'dist/e2e');
const build = `npm run -s build:web -- --outDir "${folder}/web" --logLevel error`;
const serve = `npx sirv "${folder}/web" --host 127.0.0.1 --port ${port} --quiet`;
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: '.',
  outputDir: `${folder}/results`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 4,
  projects: [
    // Gestures need steady frames, so few of the app's tests run at once.
    {name: 'app', testIgnore: ['webkit/**', 'editorPage/**'], workers: 2},
    {name: 'editor', testMatch: 'editorPage/*.spec.ts'},
  ],
  timeout: 60_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: process.env.E2E_NO_BUILD ? serve : `${build} && ${serve}`,
    cwd: root,
    url: baseURL,
    timeout: 300_000,
  },
});
