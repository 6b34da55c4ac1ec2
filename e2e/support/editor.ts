import {expect} from '@playwright/test';
import {bodyOf} from '../../src/database/pages/pageBody';
import {
  planNewPage,
  readPageHtml,
} from '../../src/services/notebooks/PageContentService';
import {readLinesOf} from '../../common/html/readLinesOf';
import type {App} from './App';

export interface SeedPage {
  title?: string;
  html?: string;
}

/** The editor screen and the lists that lead to it. */
export class Editor {
  constructor(readonly app: App) {}

  /** The editable element inside the web view. */
  get text() {
    return this.frame.getByLabel('Page text');
  }

  get frame() {
    return this.app.page.frameLocator('iframe');
  }

  get title() {
    return this.frame.getByRole('textbox', {name: 'Page title'});
  }

  get status() {
    return this.app.page.getByRole('status');
  }

  /**
   * Stores a notebook whose id is its name, with pages whose ids are the name
   * and their number: `Notes-1`.
   */
  async seed(pages: SeedPage[], name = 'Notes') {
    const {app} = this;
    const then = '2026-01-05T09:30:00.000Z';
    await app.sql(
      "INSERT INTO notebooks (id, name, color, created_at) VALUES (?1, ?1, 'slate', ?2)",
      [name, then],
    );
    const statements = pages.flatMap(({title, html}, position) =>
      planNewPage({
        id: `${name}-${position + 1}`,
        notebookId: name,
        position,
        updatedAt: then,
        title,
        body: html ? bodyOf(readLinesOf(html)) : undefined,
      }),
    );
    await app.page.evaluate(
      request =>
        new Promise((resolve, reject) => {
          const {port1, port2} = new MessageChannel();
          port1.onmessage = ({data}) =>
            data.error ? reject(new Error(data.error)) : resolve(null);
          window.databaseWorker.postMessage(request, [port2]);
        }),
      {statements},
    );
  }

  /** From a fresh install to the editor, on one page called Page that holds `html`. */
  async start(html = '') {
    await this.startWith([{title: 'Page', html}]);
  }

  /** As `start`, opening the first of several pages. */
  async startWith(pages: SeedPage[]) {
    await this.seed(pages);
    await this.openNotebook();
    await this.openPage(pages[0].title);
  }

  /** From the tabs. */
  async openNotebook(name = 'Notes') {
    await this.app.page.getByRole('tab', {name: 'Notebooks'}).click();
    await this.row(name).click();
  }

  /** From the Notebooks tab; leaves the new notebook open. */
  async createNotebook(name: string) {
    const {page} = this.app;
    await this.app.button('New notebook').tap();
    await page.getByRole('textbox', {name: 'Name'}).fill(name);
    await page.getByRole('dialog').getByRole('button', {name: 'Create'}).tap();
    await expect(page.getByRole('heading', {name})).toBeVisible();
  }

  /** From a notebook; leaves the caret in the new page's text. */
  async addPage(title: string) {
    await this.app.button('Add page').tap();
    await expect(this.title).toBeFocused();
    await this.app.page.keyboard.type(title);
    await this.app.page.keyboard.press('Enter');
    await expect(this.text).toBeFocused();
  }

  row(title: string) {
    const escaped = title.replace(/[^\p{L}\p{N} ]/gu, '.');
    return this.app.button(new RegExp(`^${escaped}( |$)`));
  }

  async openPage(title = 'Page') {
    await this.row(title).click();
    await this.waitForPage();
  }

  waitForPage() {
    return expect(this.app.button('Page menu')).toBeEnabled({timeout: 20_000});
  }

  /** The app sends its theme as soon as it hears from the waiting web view. */
  waitForWebView() {
    return expect(this.frame.locator('html.is-themed')).toBeAttached();
  }

  /** Puts the caret at the end of the page. */
  async focusEnd() {
    await this.text.focus();
    await expect(this.app.page.getByRole('toolbar')).toBeVisible();
    await this.app.page.keyboard.press('ControlOrMeta+End');
  }

  /** Taps a toolbar button, opening More formats first if it is not in the row. */
  async format(name: string) {
    const more = this.app.button('More formats');
    await expect(more).toBeVisible();
    if (!(await this.app.button(name).isVisible())) {
      await more.tap();
    }
    await this.app.button(name).tap();
  }

  async leave() {
    await this.app.button('Back').click();
    await expect(this.app.button('Page menu')).toBeHidden();
  }

  async chooseFromMenu(label: string) {
    await this.app.button('Page menu').tap();
    await this.app.button(label).tap();
  }

  /** By default the first page of the first notebook. */
  async stored(pageId?: string) {
    const query = (sql, params) => this.app.sql(sql, params);
    const [{id, ...row}] = await query(
      `SELECT id, title, updated_at AS updatedAt FROM pages
       WHERE id = coalesce(?, id) ORDER BY rowid LIMIT 1`,
      [pageId ?? null],
    );
    return {...row, html: await readPageHtml({db: {query}}, id)};
  }

  /** Waits for the autosave to store exactly `html`. */
  expectStored(html: string, pageId?: string) {
    return expect
      .poll(async () => (await this.stored(pageId)).html, {intervals: [100]})
      .toBe(html);
  }

  /** Ends the page in the web view with no warning, as a phone's system may. */
  async killWebView() {
    const frame = await this.app.page.locator('iframe').elementHandle();
    await frame.evaluate(element => {
      element.srcdoc = '';
    });
    await frame.waitForElementState('hidden');
  }
}
