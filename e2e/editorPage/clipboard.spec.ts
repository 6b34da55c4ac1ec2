import {expect} from '@playwright/test';
import {
  done,
  h1,
  li,
  ol,
  p,
  quote,
  ul,
} from '../../editor/__tests__/storedTags';
import {test} from './inChromium';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

const HOSTILE =
  '<style>p{color:red}</style><script>problems.push("script")</script>' +
  '<p onclick="problems.push(1)">one<img src="/pixel" onerror="problems.push(2)"></p>' +
  '<iframe src="/frame"></iframe><link rel="stylesheet" href="/sheet">' +
  '<div style="background:url(/ground)">two</div>';

const watchRequests = page => {
  const requests = [];
  page.on(
    'request',
    request =>
      request.url().startsWith('data:') || requests.push(request.url()),
  );
  return requests;
};

test('copying out gives markers in plain text', async ({editor, page}) => {
  await editor.edit(ol(li('one'), li('two')));
  await editor.type('{Control+a}{Control+c}');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '1. one\n2. two',
  );
});

test('cut and paste through the real clipboard changes nothing', async ({
  editor,
}) => {
  const html =
    h1('a  b') +
    p('') +
    p('\t<u>c</u><br />d ') +
    quote(ul(done('e', ol(li('f')))));
  await editor.edit(html);
  await editor.type('{Control+a}{Control+x}');
  await editor.expectStored(p(''));
  await editor.type('{Control+v}');
  await editor.expectStored(html);
});

test('plain text stays text, and is one undo step', async ({editor}) => {
  await editor.edit();
  await editor.type('a');
  await editor.paste({'text/plain': '<b>&amp;\r\n\r\n\t# b'});
  await editor.expectStored(p('a&lt;b&gt;&amp;amp;') + p('') + p('\t# b'));
  await editor.command('undo');
  await editor.expectStored(p('a'));
});

test('pasted markup neither runs nor loads', async ({editor, page}) => {
  const requests = watchRequests(page);
  await editor.edit();
  await editor.paste({'text/html': HOSTILE});
  await editor.expectStored(p('one') + p('two'));
  expect(requests).toEqual([]);
});

test('Markdown converts, and its raw HTML neither runs nor loads', async ({
  editor,
  page,
}) => {
  const requests = watchRequests(page);
  await editor.edit();
  await editor.paste({'text/plain': `- a![](/picture)\n- b\n\n${HOSTILE}`});
  await editor.expectStored(ul(li('a'), li('b')) + p('one') + p('two'));
  expect(requests).toEqual([]);
});

test('a paste of only an image leaves the selection alone', async ({
  editor,
}) => {
  await editor.edit(p('a'));
  await editor.type('{Control+a}');
  await editor.paste({'text/html': '<img src="/pixel">'});
  expect((await editor.last('simplified')).parts).toEqual(['images']);
  await editor.expectStored(p('a'));
});

test('a rich paste is not refused for the spaces in its plain text', async ({
  editor,
}) => {
  await editor.edit();
  await editor.paste({
    'text/html': p('<b>a</b>'),
    'text/plain': `a${' '.repeat(2_000_000)}`,
  });
  await editor.expectStored(p('<strong>a</strong>'));
});

for (const [kind, data] of Object.entries({
  text: {'text/plain': 'a'.repeat(2_000_001)},
  'blank lines': {'text/plain': '\n'.repeat(280_000)},
  'tiny items': {
    'text/html': ol(li('ab').repeat(150_000)),
    'text/plain': 'ab\n'.repeat(150_000),
  },
  HTML: {'text/html': p('word '.repeat(100)).repeat(4000)},
})) {
  test(`too much ${kind} is refused whole`, async ({editor}) => {
    const html = p('a'.repeat(50_000));
    await editor.edit(html);
    await editor.paste(data);
    expect(await editor.last('tooLarge')).not.toBeNull();
    await editor.expectStored(html);
  });
}
