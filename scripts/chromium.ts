import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {aptInstall, findOnPath} from './programs';

/** CHROMIUM_PATH, else one on the PATH, else Playwright's own. */
export const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ||
  findOnPath('chromium', 'chromium-browser', 'google-chrome') ||
  [chromium.executablePath()].find(path => existsSync(path));

export const findOrInstallChromium = (): string | undefined => {
  if (!findChromium()) {
    aptInstall('chromium');
  }
  if (!findChromium()) {
    console.log("Downloading Playwright's Chromium");
    spawnSync('npx playwright install chromium --no-shell', {
      shell: true,
      stdio: 'inherit',
    });
  }
  return findChromium();
};
