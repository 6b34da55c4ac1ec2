import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {aptInstall, findOnPath} from './programs';

const WHOLE_BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * Debian's packages of Chromium. The headless shell is the same engine without
 * the browser's own windows, so it runs the tests with far less work.
 */
type Build = 'chromium' | 'chromium-headless-shell';

/** CHROMIUM_PATH, else that build or another on the PATH, else Playwright's own. */
export const findChromium = (build: Build): string | undefined =>
  process.env.CHROMIUM_PATH ||
  findOnPath(build, ...WHOLE_BROWSERS) ||
  [chromium.executablePath()].find(path => existsSync(path));

export const findOrInstallChromium = (
  build: Build = 'chromium',
): string | undefined => {
  if (!findChromium(build)) {
    aptInstall(build);
  }
  if (!findChromium(build)) {
    console.log("Downloading Playwright's Chromium");
    spawnSync('npx playwright install chromium --no-shell', {
      shell: true,
      stdio: 'inherit',
    });
  }
  return findChromium(build);
};
