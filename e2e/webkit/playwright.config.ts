import {defineConfig} from '@playwright/test';

// Playwright only runs these tests; the browser is the system's WebKitGTK.
export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results/webkit',
  // Windows on one display would take the keyboard from each other.
  workers: 1,
  timeout: 60_000,
  reporter: 'dot',
});
