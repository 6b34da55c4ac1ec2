import {spawn} from 'node:child_process';
import {availableParallelism} from 'node:os';
import {resolve} from 'node:path';
import {findOrInstallChromium} from './chromium';
import {aptInstall, findOnPath} from './programs';

interface Step {
  name: string;
  command: string;
}

const WEB_BUILD = `npx vite build --config web/vite.config.mts --outDir "${resolve(process.env.E2E_DIR ?? 'dist/e2e', 'web')}" --logLevel error`;
const WEBKIT_TESTS =
  'xvfb-run -a npx playwright test --config e2e/webkit/playwright.config.ts';

const outcomes: boolean[] = [];

const report = (name: string, isPassed: boolean, detail: string) => {
  outcomes.push(isPassed);
  console.log(`${isPassed ? 'PASS' : 'FAIL'} ${name} (${detail})`);
};

/** Holds a step's output until it ends, so that steps don't interleave. */
const run = async ({name, command}: Step) => {
  const started = Date.now();
  const output: Buffer[] = [];
  const child = spawn(command, {
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  child.stdout.on('data', chunk => output.push(chunk));
  child.stderr.on('data', chunk => output.push(chunk));
  const status = await new Promise(done => child.on('close', done));
  console.log(`\n== ${name}: ${command}\n${Buffer.concat(output)}`.trimEnd());
  report(name, status === 0, `${Math.round((Date.now() - started) / 1000)} s`);
};

const runTogether = (steps: Step[]) => {
  const waiting = [...steps];
  const lane = async () => {
    for (let step = waiting.shift(); step; step = waiting.shift()) {
      await run(step);
    }
  };
  // The spare lane uses the time that a step spends waiting.
  const lanes = Math.min(availableParallelism() + 1, steps.length);
  return Promise.all(Array.from({length: lanes}, lane));
};

const hasWebKit = () =>
  ['WebKitWebDriver', 'Xvfb', 'xauth'].every(name => findOnPath(name)) ||
  aptInstall('webkit2gtk-driver', 'xvfb', 'xauth');

const verify = async () => {
  // Compilers make much short-lived garbage, and are quicker with room for it.
  process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
  await run({name: 'Editor page', command: 'npm run -s build:editor'});
  const chromium = findOrInstallChromium('chromium-headless-shell');
  const isWebKitRun = hasWebKit() || !!process.env.CI;
  if (!isWebKitRun) {
    console.log('\nWebKit tests not run: they need WebKitGTK, on Linux.');
  }

  // The longest steps come first, so that the lanes end together. None of them
  // builds the editor page again, as the others are reading it.
  console.log('\nRunning the bundles, Jest, WebKit, tsc, ESLint and Prettier…');
  await runTogether([
    {name: 'Phone bundles', command: 'npx tsx scripts/bundlePhones.ts'},
    // One process for both phones, so that React Native is compiled once.
    {
      name: 'Jest, screens',
      command: 'npx jest -i --selectProjects ios android',
    },
    {name: 'Jest, rules', command: 'npx jest -i --ignoreProjects ios android'},
    {name: 'Web build', command: WEB_BUILD},
    ...(isWebKitRun ? [{name: 'WebKit', command: WEBKIT_TESTS}] : []),
    {name: 'Phone projects', command: 'npx tsx scripts/checkPhoneProjects.ts'},
    {name: 'Types', command: 'npm run -s typecheck'},
    {name: 'ESLint', command: 'npm run -s lint'},
    {name: 'Prettier', command: 'npx prettier --check .'},
  ]);

  // Chromium gets the machine to itself: gestures need steady frames.
  if (chromium) {
    console.log(`\nRunning the browser tests in ${chromium}…`);
    process.env.E2E_NO_BUILD = '1';
    await run({name: 'Chromium', command: 'npm run -s test:e2e'});
  } else {
    report('Chromium', false, 'not found; install it or set CHROMIUM_PATH');
  }

  const failed = outcomes.filter(isPassed => !isPassed).length;
  console.log(`\n${outcomes.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
};

verify();
