import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {expect} from '@playwright/test';

const KEY_CODES = {
  Backspace: '\ue003',
  Tab: '\ue004',
  Enter: '\ue007',
  Shift: '\ue008',
  Control: '\ue009',
  ArrowLeft: '\ue012',
  ArrowRight: '\ue014',
};

const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  probe.close();
  return port;
};

const stroke = keys => [
  ...keys.map(value => ({type: 'keyDown', value})),
  ...[...keys].reverse().map(value => ({type: 'keyUp', value})),
];

/** A WebKitGTK window, with the little of Playwright's page that the flows use. */
export class WebKitWindow {
  async open() {
    const port = await freePort();
    this.driver = spawn(
      'WebKitWebDriver',
      [`--port=${port}`, '--host=127.0.0.1'],
      {stdio: 'ignore'},
    );
    this.address = `http://127.0.0.1:${port}`;
    await expect(() => this.call('GET', '/status')).toPass({timeout: 20_000});
    // With no options, the driver starts its own package's MiniBrowser.
    const {sessionId} = await this.call('POST', '/session', {capabilities: {}});
    this.address += `/session/${sessionId}`;
    await this.call('POST', '/window/rect', {width: 450, height: 844});
    return this;
  }

  async call(method, path, body = undefined) {
    const response = await fetch(this.address + path, {
      method,
      body: JSON.stringify(body),
    });
    const {value} = await response.json();
    if (!response.ok) {
      throw new Error(`${value.error}: ${value.message}`);
    }
    return value;
  }

  goto(url) {
    return this.call('POST', '/url', {url});
  }

  evaluate(script, argument = null) {
    return this.call('POST', '/execute/sync', {
      script: `return (${script})(arguments[0])`,
      args: [argument],
    });
  }

  sendKeys(actions) {
    return this.call('POST', '/actions', {
      actions: [{type: 'key', id: 'keyboard', actions}],
    });
  }

  keyboard = {
    type: text => this.sendKeys([...text].flatMap(key => stroke([key]))),
    press: keys =>
      this.sendKeys(stroke(keys.split('+').map(key => KEY_CODES[key] ?? key))),
  };

  async close() {
    await this.call('DELETE', '').finally(() => this.driver.kill());
  }
}
