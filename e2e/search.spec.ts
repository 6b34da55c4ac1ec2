import {expect, test} from './support';
import {Editor} from './support/editor';

const HIGHLIGHT = 'rgb(243, 227, 166)';
const searchField = page => page.getByRole('textbox', {name: 'Search pages'});
const results = app => app.button(/ · /);

test('words are found in any order, marked, and opened at', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const filler = '<p>Nothing to see</p>'.repeat(100);
  await editor.seed([
    {
      title: 'Week',
      html: `${filler}<p>Den\u00adtist on Friday at nine</p>${filler}`,
    },
    {title: 'Half', html: '<p>Only the dentist</p>'},
    {html: '<p>A dentist Friday, untitled</p>'},
    {title: 'Friday dentist', html: '<p>Floss</p>'},
  ]);
  await app.openTab('Notebooks');
  await searchField(page).fill('dentist friday');
  await expect(results(app)).toHaveText([
    /^Friday dentist/,
    /^A dentist/,
    /^Week/,
  ]);
  await expect(editor.row('Week')).toContainText(/Jan 5/);
  await expect(editor.row('A dentist')).not.toContainText(/untitled.*untitled/);
  for (const word of [/^Den.?tist$/, /^Friday$/]) {
    await expect(editor.row('Week').getByText(word)).toHaveCSS(
      'background-color',
      HIGHLIGHT,
    );
  }

  await editor.openPage('Week');
  await expect(editor.frame.getByText('at nine')).toBeInViewport();
  await expect(page.getByText('1/2')).toBeVisible();
});

test('all results can be scrolled to, and a new query starts at the top', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.seed(
    Array.from({length: 70}, (_, index) => ({
      title: `P${index + 1}`,
      html: '<p>lecture notes</p>',
    })),
  );
  await app.openTab('Notebooks');
  await searchField(page).fill('lecture');
  const [first] = (await results(app).first().innerText()).split('\n');
  const seen = new Set();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    (await results(app).allTextContents()).forEach(text => seen.add(text));
    expect(seen.size).toBe(70);
  }).toPass({intervals: [50]});
  await expect(editor.row(first)).not.toBeInViewport();

  await searchField(page).fill('notes');
  await expect(editor.row(first)).toBeInViewport();
});

test("a notebook's header searches that notebook alone", async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.seed([{title: 'Outside', html: '<p>plums</p>'}], 'Other');
  await editor.seed([{title: 'Inside', html: '<p>plums</p>'}]);
  await editor.openNotebook();
  await app.button('Search this notebook').tap();
  await expect(searchField(page)).toBeFocused();
  await page.keyboard.type('plum');
  await expect(results(app)).toHaveText([/^Inside/]);
});
