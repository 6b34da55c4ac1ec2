import {resolve} from 'node:path';
import {defineConfig} from '@playwright/test';
import {findChromium} from '../scripts/chromium';

const root = resolve(__dirname, '..');
const port = Number(process.env.E2E_PORT ?? 4173);
const folder = resolve(root, process.env.E2E_DIR ?? 'dist/e2e');
const build = `npm run -s build:web -- --outDir "${folder}/web" --logLevel error`;
const addBlankPage = `echo > "${folder}/web/blank.html"`;
const serve = `${addBlankPage} && npx sirv "${folder}/web" --host 127.0.0.1 --port ${port} --quiet`;
const baseURL = `http://127.0.0.1:${port}`;

// A test is over too soon for an imitated GPU, optimising compilers or an eager
// garbage collector to pay for themselves.
const SPARING_FLAGS = [
  '--disable-gpu',
  '--disable-software-rasterizer',
  '--in-process-gpu',
  '--js-flags=--max-opt=1 --liftoff-only --no-flush-bytecode --single-threaded-gc --min-semi-space-size=32 --initial-old-space-size=512',
];

export default defineConfig({
  testDir: '.',
  testIgnore: 'webkit/**',
  outputDir: `${folder}/results`,
  fullyParallel: true,
  forbidOnly: true,
  // Tests often wait, for an autosave or a long press, so three keep two cores busy.
  workers: 3,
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
    launchOptions: {
      executablePath: findChromium('chromium-headless-shell'),
      args: SPARING_FLAGS,
    },
  },
  webServer: {
    command: process.env.E2E_NO_BUILD ? serve : `${build} && ${serve}`,
    cwd: root,
    url: baseURL,
    timeout: 300_000,
  },
});
