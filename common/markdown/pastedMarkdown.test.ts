import {parseHtml} from '../html/parseHtml';
import {readVisibleHtml} from '../html/readHtml';
import {htmlToLines, linesToHtml} from '../pageHtml';
import {linesToText} from '../pageText';
import {htmlOfPastedMarkdown} from './pastedMarkdown';

const convert = text =>
  linesToHtml(readVisibleHtml(parseHtml(htmlOfPastedMarkdown(text))).lines);

test.each([
  '- milk\n- eggs',
  '* milk\n* eggs',
  '-\u00a0milk\n-\u00a0eggs',
  'Shopping:\n- milk\n- make dinner\n- do',
  '1. Mix\n2. Bake',
  '- [ ] call Sam',
  '- wifi: hunter2\n- door: 1234\n- [ ] ask about parking',
  '# Trip\n\nWe leave on Friday.',
  '# Trip\nWe leave on Friday morning.\n\n## Packing\nSocks',
  '## A\none\n## B\ntwo',
  '# Trip\n- tent',
  '# Title\n\nSome text',
  '### Summary\nAll went well',
  'This is **important** to know.',
  '这是**重要**的。',
  'See [the map](https://example.org/map).',
  '| a | b |\n|---|---|\n| 1 | 2 |',
  'Run this:\n\n```sh\nnpm ci\n```',
  '> Less is more.\n\nSaid *someone* in `1947`.',
  'Sure! Here is how:\n\n1. **Install**: run `npm i`\n2. Set x = 1;\n\nThat is all.',
  '**Ingredients**\n- 2 eggs;\n- 1 cup of flour;\n- salt.',
  '---\ntitle: Trip\n---\n\n# Trip\n\n- tent\n- map',
])('%j is Markdown', text => {
  expect(htmlOfPastedMarkdown(text)).toBeDefined();
});

test.each([
  'Dear Sam,\n\nSee you at 5 - or 6.\n\n- Alex',
  '1986. A year to remember.',
  'Dates:\n24. December dinner\n31. December party\n1. January rest',
  'Results\n3. Anna\n7. Bob\n12. Carl',
  '# of guests: 12',
  '#1 fan\n#blessed',
  'I *really* mean it.',
  '> Can you come?\n> Sam\n\nYes.',
  'The fog comes\n    on little cat feet.\n\n* * *\n\nIt sits looking\n- and moves on',
  '1.\nThe fog comes\n\n2.\nIt sits looking',
  '100\n- 20\n- 30\n= 50',
  '  1200 rent\n+ 300 food\n+ 80 bus\n------\n1580',
  '(x+1)**2+(y+1)**2',
  'a**2 + b**2 = c**2',
  '2 * 3 * 4\n5 * 6 * 7',
  'f(*args, **kwargs) and g(**kwargs)',
  'src/**/*.ts, test/**/*.ts',
  '# Install\nnpm ci\n\n# Test\nnpm test',
  '# Install the tools.\n\nsudo apt install git\n\n# Then check them.\n\ngit --version',
  '## Build\ncargo build --release\n## Run\n./target/app',
  '# Adds two numbers.\n\ndef add(a, b):\n    return a + b',
  '# Logs\nlogs\n*.log\n\n# Builds\ndist',
  '# Tools\n\nrequests\nflask\n\n# Tests\n\npytest',
  'fruits:\n  - apple\n  - pear',
  '- name: Check out\n  uses: actions/checkout@v4\n- name: Test\n  run: npm test',
  '- name: a\n- name: b',
  '---\n- hosts: all\n  tasks:\n    - ping\n    - setup',
  '## Server\nport = 80\n\n## Client\nretries = 3',
  '## Server\nPort 22\nPermitRootLogin no\n\n## Keys\nPubkeyAuthentication yes',
  '[core]\n# one\n\nname = a',
  ' * Adds two numbers.\n * Returns the sum.',
  '-- Old rows\n-- go first\nDELETE FROM a;',
  '@@ -1,2 +1,2 @@\n- old line\n- older line\n+ new line',
  '- old line\n- older line\n+ new line\n+ newer line',
  '{"help":"Use **bold** or [links](https://a.org)."}',
  'items[0](https://a.org);',
])('%j is left as it is', text => {
  expect(htmlOfPastedMarkdown(text)).toBeUndefined();
});

test('a page copied as text comes back with its lists and quotes', () => {
  const html =
    '<p>Plan</p><ol start="3"><li><p>a</p><ul><li data-checked="true"><p>b<br />c</p></li></ul></li></ol>' +
    '<p>Then</p><blockquote><p>d</p></blockquote><p>e</p><ul><li><p>f</p></li></ul>';
  expect(convert(linesToText(htmlToLines(html)))).toBe(html);
});

test('an item that its writer wrapped stays one item', () => {
  const start = 'word '.repeat(13).trim();
  expect(convert(`- a\n- ${start}\nend`)).toBe(
    `<ul><li><p>a</p></li><li><p>${start}<br />end</p></li></ul>`,
  );
});

test.each([
  'Cost is $5*3 = 15 and 2*3*4',
  'So x**2 + y**2 is it',
  'Open __init__.py first',
  'Look in C:\\Users\\me\\*.txt',
  'Copy C:\\Users\\me\\_backup to \\\\nas\\photos or \\\\nas',
  'Look in C:\\Users\\%USERNAME% now',
  'See src/__tests__/a.ts and a/_b_/c now',
  'Match \\d+\\.\\d+ there',
  'The set \\(\\{1, \\, 2\\}\\) is small',
  'Use <img> for pictures',
  'Put rules between <style> and </style> tags',
  'If a<b and c>d',
  'Use <s> to start',
  '[Ann]: 0123456',
])('%j is kept as typed in a text that converts', row => {
  const html = convert(
    `# Plan\n\nHere it is.\n\n- [ ] one\n- [ ] two\n\n${row}`,
  );
  expect(linesToText(htmlToLines(html).slice(-1))).toBe(row);
});

test('a backslash still escapes outside a path, and a path can be bold', () => {
  expect(convert('- [ ] \\*a\\* C:\\\\b\\\\c **C:\\d\\_e**')).toContain(
    '*a* C:\\b\\c <strong>C:\\d\\_e</strong>',
  );
});
