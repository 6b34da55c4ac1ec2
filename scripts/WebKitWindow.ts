import {spawn} from 'node:child_process';
import type {ChildProcess} from 'node:child_process';
import {createServer} from 'node:http';
import {expect} from '@playwright/test';
import {listenOnLoopback} from './loopback';

const KEY_CODES: Record<string, string | undefined> = {
  Backspace: '\ue003',
  Tab: '\ue004',
  Enter: '\ue007',
  Shift: '\ue008',
  Control: '\ue009',
  Alt: '\ue00a',
  ArrowLeft: '\ue012',
  ArrowUp: '\ue013',
  ArrowRight: '\ue014',
  ArrowDown: '\ue015',
};

const stroke = (keys: string[]) => [
  ...keys.map(value => ({type: 'keyDown', value})),
  ...[...keys].reverse().map(value => ({type: 'keyUp', value})),
];

/** A WebKitGTK window, with the little of Playwright's page that we use. */
export class WebKitWindow {
  private driver?: ChildProcess;
  private address = '';
  private visits = 0;

  readonly keyboard = {
    type: (text: string) =>
      this.sendKeys([...text].flatMap(key => stroke([key]))),
    press: (keys: string) =>
      this.sendKeys(stroke(keys.split('+').map(key => KEY_CODES[key] ?? key))),
  };

  /** Needs a display, such as xvfb-run's. */
  async open() {
    const portFinder = createServer();
    this.address = await listenOnLoopback(portFinder);
    portFinder.close();
    const {port, hostname} = new URL(this.address);
    this.driver = spawn(
      'WebKitWebDriver',
      [`--port=${port}`, `--host=${hostname}`],
      {stdio: 'ignore'},
    );
    await expect(() => this.call('GET', '/status')).toPass({timeout: 20_000});
    // With no options, the driver starts its own package's MiniBrowser.
    const {sessionId} = await this.call<{sessionId: string}>(
      'POST',
      '/session',
      {capabilities: {}},
    );
    this.address += `/session/${sessionId}`;
    await this.call('POST', '/window/rect', {width: 450, height: 844});
    return this;
  }

  /** The driver can answer before the new page has replaced the old one. */
  async goto(url: string) {
    this.visits += 1;
    const address = new URL(`/${this.visits}`, url).href;
    await this.call('POST', '/url', {url: address});
    await expect(async () => {
      const loaded = await this.evaluate(
        () => document.readyState === 'complete' && location.href,
      );
      expect(loaded).toBe(address);
    }).toPass({timeout: 60_000});
  }

  evaluate<Result, Argument>(
    script: (argument: Argument) => Result,
    argument?: Argument,
  ) {
    return this.call<Awaited<Result>>('POST', '/execute/sync', {
      script: `return (${script})(arguments[0])`,
      args: [argument ?? null],
    });
  }

  async close() {
    await this.call('DELETE', '').finally(() => this.driver?.kill());
  }

  private sendKeys(actions: object[]) {
    return this.call('POST', '/actions', {
      actions: [{type: 'key', id: 'keyboard', actions}],
    });
  }

  private async call<Value>(method: string, path: string, body?: object) {
    const response = await fetch(this.address + path, {
      method,
      body: JSON.stringify(body),
    });
    const answer = await response.text();
    if (!response.ok) {
      throw new Error(answer);
    }
    return JSON.parse(answer).value as Value;
  }
}
