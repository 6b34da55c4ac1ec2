import {createHash} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {buildSync} from 'esbuild';

const ROOT = join(__dirname, '..');
const FONT_PACKAGE = join(ROOT, 'node_modules/@fontsource/source-sans-3');
// Other scripts use the system's fonts. Later subsets win where ranges overlap.
const FONT_SUBSETS = ['vietnamese', 'latin-ext', 'latin'];

const bundle = (entry: string) =>
  buildSync({
    entryPoints: [join(ROOT, 'editor', entry)],
    bundle: true,
    minify: true,
    write: false,
    // The oldest web view on the phones that React Native supports.
    target: ['safari15', 'chrome100'],
  }).outputFiles[0].text;

const fontFaces = () => {
  const ranges: Record<string, string> = JSON.parse(
    readFileSync(join(FONT_PACKAGE, 'unicode.json'), 'utf8'),
  );
  return FONT_SUBSETS.flatMap(subset =>
    [400, 700].flatMap(weight =>
      ['normal', 'italic'].map(style => {
        const name = `source-sans-3-${subset}-${weight}-${style}.woff2`;
        const data = readFileSync(join(FONT_PACKAGE, 'files', name), 'base64');
        return `@font-face{font-family:'Source Sans 3';font-weight:${weight};font-style:${style};unicode-range:${ranges[subset]};src:url(data:font/woff2;base64,${data})}`;
      }),
    ),
  ).join('');
};

const script = bundle('main.ts');
const pasteReader = bundle('paste/readerScript.ts');
const hashes = [script, pasteReader].map(
  text => `'sha256-${createHash('sha256').update(text).digest('base64')}'`,
);
const policy = [
  "default-src 'none'",
  `script-src ${hashes.join(' ')}`,
  "style-src 'unsafe-inline'",
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const page = [
  '<!doctype html><html lang="en"><head><meta charset="utf-8">',
  `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
  '<meta name="viewport" content="width=device-width, initial-scale=1">',
  '<meta name="color-scheme" content="light dark">',
  `<title>Page</title><style>${fontFaces()}${bundle('page.css')}</style>`,
  `</head><body><script>${script}</script>`,
  // As text it costs the editor's start next to nothing. The first paste runs it.
  `<script type="text/plain" id="paste-reader">${pasteReader}</script>`,
  '</body></html>',
].join('');

writeFileSync(
  join(ROOT, 'src/native/editorPage.generated.ts'),
  `// Generated from editor/ by \`npm run build:editor\`.\nexport const EDITOR_PAGE: string = ${JSON.stringify(page)};\n`,
);
