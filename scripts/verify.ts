import {spawn} from 'node:child_process';
import {availableParallelism} from 'node:os';
import {findOrInstallChromium} from './chromium';
import {aptInstall, findOnPath} from './programs';

interface Step {
  name: string;
  command: string;
}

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
  const status = await new Promise(resolve => child.on('close', resolve));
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
  const lanes = Math.min(availableParallelism(), steps.length);
  return Promise.all(Array.from({length: lanes}, lane));
};

const hasWebKit = () =>
  ['WebKitWebDriver', 'Xvfb', 'xauth'].every(name => findOnPath(name)) ||
  aptInstall('webkit2gtk-driver', 'xvfb', 'xauth');

const verify = async () => {
  await run({name: 'Editor page', command: 'npm run -s build:editor'});
  console.log('\nRunning the bundles, Jest, tsc, ESLint and Prettier…');
  await runTogether([
    {name: 'Phone bundles', command: 'npx tsx scripts/bundlePhones.ts'},
    {name: 'Jest', command: 'npx jest --maxWorkers 2'},
    {name: 'Phone projects', command: 'npx tsx scripts/checkPhoneProjects.ts'},
    {name: 'Types', command: 'npm run -s typecheck'},
    {name: 'ESLint', command: 'npm run -s lint'},
    {name: 'Prettier', command: 'npx prettier --check .'},
  ]);

  // The browsers get the machine to themselves: gestures need steady frames.
  const chromium = findOrInstallChromium();
  if (chromium) {
    console.log(`\nRunning the browser tests in ${chromium}…`);
    await run({name: 'Chromium', command: 'npm run -s test:e2e'});
  } else {
    report('Chromium', false, 'not found; install it or set CHROMIUM_PATH');
  }
  if (hasWebKit() || process.env.CI) {
    await run({name: 'WebKit', command: 'npm run -s test:webkit'});
  } else {
    console.log('\nWebKit tests not run: they need WebKitGTK, on Linux.');
  }

  const failed = outcomes.filter(isPassed => !isPassed).length;
  console.log(`\n${outcomes.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
};

verify();
