import {createServer} from 'node:http';
import {expect} from '@playwright/test';
import {htmlToLines, linesToHtml} from '../../common/pageHtml';
import {applySplice} from '../../common/pageLines';
import {listenOnLoopback} from '../../scripts/loopback';
import {EDITOR_PAGE} from '../../src/native/editorPage.generated';
import {PALETTES} from '../../src/theme/palettes';

// Stands where the app does: keeps each message and acknowledges it.
const HOST = `<script>
  window.posted = [];
  window.problems = [];
  window.onerror = message => problems.push(message);
  addEventListener('focusin', () => (window.focusedAt = Date.now()));
  window.tell = message =>
    dispatchEvent(new MessageEvent('message', {data: JSON.stringify(message)}));
  window.ReactNativeWebView = {postMessage: json => {
    const message = JSON.parse(json);
    posted.push(message);
    if (message.type === 'patch' || message.type === 'loaded') {
      Promise.resolve().then(() => tell({...message, type: 'ack'}));
    }
  }};
</script>`;
const HOSTED_PAGE = EDITOR_PAGE.replace('<head>', `<head>${HOST}`);

/** A fixture that serves the page for as long as a worker lives. */
export const editorUrl = [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern
  async ({}, run) => {
    const server = createServer((_, response) =>
      response.setHeader('content-type', 'text/html').end(HOSTED_PAGE),
    );
    await run(await listenOnLoopback(server));
    server.close();
  },
  {scope: 'worker'},
];

const BACKWARD_KEYS = /Home|ArrowUp|ArrowLeft/;

/** 10,000 words, so that one on each side makes a page long. */
export const FILLER =
  `<p>${'Tide tables and ferry times. '.repeat(10)}</p>`.repeat(200);

/**
 * The shipped editor page without the app around it, in any engine. `browser`
 * has Playwright's `evaluate`, `keyboard` and `mouse`.
 */
export class HostedEditor {
  loadId = 0;
  lines = [];
  padding = '';
  title = '';

  constructor(browser, padding = '') {
    this.browser = browser;
    this.padding = padding;
  }

  tell(message) {
    return this.browser.evaluate(sent => window.tell(sent), message);
  }

  setAppearance(changes = {}) {
    const colors = PALETTES[changes.isDark ? 'dark' : 'light'];
    const usual = {isDark: false, fontScale: 1, isScreenReaderOn: false};
    return this.tell({
      type: 'appearance',
      appearance: {...usual, colors, ...changes},
    });
  }

  /** Loads HTML between the padding, with the caret at a place within it. */
  async load(html, place = {line: 0, offset: 0}, pageId = 'page', more = {}) {
    const page = this.padding + html + this.padding;
    const above = this.padding ? htmlToLines(this.padding).length : 0;
    this.lines = htmlToLines(page);
    this.loadId += 1;
    await this.setAppearance();
    await this.tell({type: 'editable', isEditable: true});
    await this.tell({
      type: 'load',
      pageId,
      loadId: this.loadId,
      revision: (await this.last('patch'))?.revision ?? 0,
      title: this.title,
      html: page,
      place: {...place, line: place.line + above},
      ...more,
    });
  }

  /** Loads HTML and starts editing at the end of it, or at a place. */
  async edit(html = '<p></p>', place = undefined) {
    const end = {line: htmlToLines(html).length - 1, offset: 1e6};
    await this.load(html, place ?? end);
    await this.tell({type: 'focus'});
  }

  /** Loads a page and starts editing at the end of its title. */
  async editTitle(title = '', html = '<p></p>') {
    this.title = title;
    await this.load(html);
    await this.tell({type: 'focus', part: 'title'});
  }

  command(name) {
    return this.tell({type: 'command', name});
  }

  /** Types text, in which `{Key}` presses a key. */
  async type(text) {
    for (const [index, part] of text.split(/[{}]/).entries()) {
      if (index % 2) {
        if (BACKWARD_KEYS.test(part)) {
          await this.outwaitFocus();
        }
        await this.browser.keyboard.press(part);
        // The browser reports a moved selection a moment after the key.
        await this.nextFrame();
      } else if (part) {
        await this.browser.keyboard.type(part);
      }
    }
  }

  /** For 200 ms after a focus, ProseMirror takes back a move to the page's start. */
  outwaitFocus() {
    return this.browser.evaluate(
      () =>
        new Promise(resolve =>
          setTimeout(resolve, window.focusedAt + 210 - Date.now()),
        ),
    );
  }

  /** The page goes to its caret again when its fonts arrive, so this waits for them. */
  scrollTo(y) {
    return this.browser.evaluate(
      top => document.fonts.ready.then(() => scrollTo(0, top)),
      y,
    );
  }

  nextFrame() {
    return this.browser.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => setTimeout(resolve)),
        ),
    );
  }

  paste(data) {
    return this.browser.evaluate(entries => {
      const clipboardData = new DataTransfer();
      entries.forEach(([type, value]) => clipboardData.setData(type, value));
      const init = {clipboardData, bubbles: true, cancelable: true};
      document.activeElement.dispatchEvent(new ClipboardEvent('paste', init));
    }, Object.entries(data));
  }

  last(type) {
    return this.browser.evaluate(
      wanted =>
        window.posted.filter(each => each.type === wanted).pop() ?? null,
      type,
    );
  }

  /** What the app would store, from the messages alone. */
  async stored() {
    const posted = await this.browser.evaluate(() => window.posted);
    let {lines} = this;
    let revision = 0;
    for (const message of posted) {
      if (message.loadId === this.loadId && message.revision > revision) {
        revision = message.revision;
        lines = message.type === 'patch' ? applySplice(lines, message) : lines;
      }
    }
    const html = linesToHtml(lines);
    const {padding} = this;
    return html.startsWith(padding) && html.endsWith(padding)
      ? html.slice(padding.length, html.length - padding.length)
      : html;
  }

  async expectStored(html) {
    await expect.poll(() => this.stored()).toBe(html);
    const text = (this.padding + html + this.padding).replace(/<[^>]+>/g, '');
    // A long page draws its far sections just after its first paint.
    const readShown = () =>
      this.browser.evaluate(() =>
        document
          .querySelector('[role=textbox]')
          .textContent.replace(/[&<>]/g, ''),
      );
    await expect.poll(readShown).toBe(text.replace(/&\w+;/g, ''));
  }

  /** Checks the title both as the app would store it and as its field shows it. */
  async expectTitle(title) {
    const read = () =>
      this.browser.evaluate(
        ({loadId, loaded}) => [
          window.posted
            .filter(each => each.loadId === loadId && 'title' in each)
            .pop()?.title ?? loaded,
          document.querySelector('textarea').value,
        ],
        {loadId: this.loadId, loaded: this.title},
      );
    await expect.poll(read).toEqual([title, title]);
  }

  /** The accessible name of what has the focus. */
  focused() {
    return this.browser.evaluate(() =>
      document.activeElement.getAttribute('aria-label'),
    );
  }

  /** Whether the first element that matches, or else the caret's line, is on screen. */
  isInView(selector = null) {
    return this.browser.evaluate(wanted => {
      const {focusNode} = getSelection();
      const element = wanted
        ? document.querySelector(wanted)
        : focusNode.nodeType === 1
          ? focusNode
          : focusNode.parentElement;
      const {top, bottom} = element.getBoundingClientRect();
      return top >= 0 && bottom <= innerHeight;
    }, selector);
  }

  async expectNoProblems() {
    expect(await this.browser.evaluate(() => window.problems)).toEqual([]);
  }
}
