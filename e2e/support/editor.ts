import {expect} from '@playwright/test';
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
    return this.app.page.getByRole('textbox', {name: 'Page title'});
  }

  get status() {
    return this.app.page.getByRole('status');
  }

  /**
   * Stores a notebook whose id is its name, with pages whose ids are the name
   * and their number: `Notes-1`. They are not searchable until they are edited.
   */
  async seed(pages: SeedPage[], name = 'Notes') {
    const {app} = this;
    const then = '2026-01-05T09:30:00.000Z';
    const rows = JSON.stringify(pages);
    const id = "?1 || '-' || (key + 1)";
    await app.sql(
      "INSERT INTO notebooks (id, name, color, created_at) VALUES (?1, ?1, 'slate', ?2)",
      [name, then],
    );
    await app.sql(
      `INSERT INTO pages (id, notebook_id, title, position, updated_at)
       SELECT ${id}, ?1, coalesce(value ->> 'title', ''), key, ?3 FROM json_each(?2)`,
      [name, rows, then],
    );
    await app.sql(
      `INSERT INTO page_contents (page_id, content_html)
       SELECT ${id}, coalesce(value ->> 'html', '') FROM json_each(?2)`,
      [name, rows],
    );
    await app.sql(
      `INSERT INTO page_search (page_id) SELECT ${id} FROM json_each(?2)`,
      [name, rows],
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

  /** Puts the caret at the end of the page. */
  async focusEnd() {
    await this.title.press('Enter');
    await expect(this.text).toBeFocused();
    await this.app.page.keyboard.press('ControlOrMeta+End');
  }

  async leave() {
    await this.app.button('Back').click();
    await expect(this.title).toBeHidden();
  }

  async chooseFromMenu(label: string) {
    await this.app.button('Page menu').tap();
    await this.app.button(label).tap();
  }

  /** By default the first page of the first notebook. */
  async stored(pageId?: string) {
    const [row] = await this.app.sql(
      `SELECT title, content_html AS html, updated_at AS updatedAt
       FROM pages JOIN page_contents ON page_id = id
       WHERE id = coalesce(?, id) ORDER BY pages.rowid LIMIT 1`,
      [pageId ?? null],
    );
    return row;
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
