import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';

/** The app in one browser tab, driven as a user would, with a view of its database. */
export class App {
  private problems: string[] = [];

  constructor(readonly page: Page) {}

  /** Call once for a page. From here on its errors and requests are watched. */
  async open(url = '/') {
    const {page, problems} = this;
    page.on('pageerror', error => problems.push(error.stack ?? error.message));
    page.on('request', request => {
      const {protocol, hostname} = new URL(request.url());
      if (/^(http|ws)/.test(protocol) && hostname !== '127.0.0.1') {
        problems.push(`Request to ${request.url()}`);
      }
    });
    // Keeps hold of the app's own database worker, so the app needs no hook.
    await page.addInitScript(() => {
      window.Worker = new Proxy(Worker, {
        construct: (Original, args) =>
          (window.databaseWorker = new Original(...args)),
      });
    });
    await page.goto(url);
    await this.waitForLaunch();
  }

  async relaunch() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  private waitForLaunch() {
    return expect(this.page.getByRole('heading').first()).toBeVisible({
      timeout: 30_000,
    });
  }

  expectNoProblems() {
    expect(this.problems).toEqual([]);
  }

  /** A string must be the whole accessible name. */
  button(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  openTab(name: string) {
    return this.page.getByRole('tab', {name}).tap();
  }

  /** Runs one statement on the app's own connection. Screens don't notice a write. */
  sql(sql: string, params: unknown[] = []) {
    return this.page.evaluate(
      request =>
        new Promise<Record<string, unknown>[]>((resolve, reject) => {
          const {port1, port2} = new MessageChannel();
          port1.onmessage = ({data}) =>
            data.error ? reject(new Error(data.error)) : resolve(data.result);
          window.databaseWorker.postMessage(request, [port2]);
        }),
      {sql, params},
    );
  }

  /** Fails every write that needs a new page of the file, as a full disk does. */
  async fillDisk() {
    await this.sql('VACUUM');
    await this.sql('PRAGMA max_page_count = 1');
  }

  async freeDisk() {
    await this.sql('PRAGMA max_page_count = 1073741823');
  }

  /** Takes effect at the next launch or return to the foreground. */
  async endTrial() {
    await this.sql(
      "UPDATE entitlement SET trial_started_at = '2020-01-01T00:00:00.000Z'",
    );
  }

  /** What react-native-web reports to AppState as background and active. */
  setInBackground(isHidden: boolean) {
    return this.page.evaluate(hidden => {
      Object.defineProperties(document, {
        hidden: {value: hidden, configurable: true},
        visibilityState: {
          value: hidden ? 'hidden' : 'visible',
          configurable: true,
        },
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, isHidden);
  }
}
