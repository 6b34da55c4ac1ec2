import {readFileSync} from 'node:fs';

test('Jest loads the patched draggable-flatlist that phones load', () => {
  const name = 'react-native-draggable-flatlist';
  const manifest = require(`${name}/package.json`);
  const entry = require.resolve(name);
  expect(entry).toBe(require.resolve(`${name}/${manifest['react-native']}`));
  const patched = entry.replace(
    'index.tsx',
    'context/animatedValueContext.tsx',
  );
  expect(readFileSync(patched, 'utf8')).toContain('Kept current between drags');
});
