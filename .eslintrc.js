// Imports point down this list, never up it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['native'],
  ['database'],
  ['theme', 'types', 'utils'],
];

const PHONE_ONLY = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-keyboard-controller',
    'react-native-localize',
    'react-native-quick-sqlite',
    'react-native-share',
    'react-native-sound',
    'react-native-webview',
  ],
  message: 'Only src/native/ imports this, in a file with a .web twin.',
};
const REACT = {
  group: ['react', 'react-native', 'react-redux'],
  message: 'This code runs without React.',
};
const EDITOR_ENGINE = {
  group: ['prosemirror-*'],
  message: 'The engine belongs to editor/.',
};

const climbing = (folders, ups = ['..', '../..', '../../..']) => ({
  group: folders.flatMap(folder => ups.map(up => `${up}/${folder}/*`)),
  message: 'Imports point one way: see the list in .eslintrc.js.',
  // Screens and their parts name their routes' types.
  allowTypeImports: folders.includes('navigation') && folders.length === 1,
});

const restrict = (files, patterns) => ({
  files,
  excludedFiles: ['*.test.*', '**/__tests__/**'],
  rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
});

const layerRules = LAYERS.flatMap((folders, depth) =>
  folders.map(folder =>
    restrict(`src/${folder}/**`, [
      ...LAYERS.slice(0, depth).map(above => climbing(above)),
      // One step up is an area's own editor/ folder, such as hooks/editor/.
      climbing(['editor'], ['../..', '../../..']),
      EDITOR_ENGINE,
      ...(folder === 'native' ? [] : [PHONE_ONLY]),
      ...(['services', 'database'].includes(folder) ? [REACT] : []),
    ]),
  ),
);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: ['android', 'ios', 'dist', 'coverage', '*.generated.ts'],
  env: {es2021: true},
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-console': 'error',
    'no-warning-comments': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {files: ['*.js'], parser: '@typescript-eslint/parser'},
    {files: ['test/**', '*.test.*'], env: {jest: true, node: true}},
    {
      files: ['scripts/**', 'bench/**', 'e2e/**', 'test/**'],
      env: {browser: true, node: true},
      rules: {'no-console': 'off'},
    },
    ...layerRules,
    restrict('editor/**', [climbing(['src']), REACT]),
    restrict('common/**', [climbing(['src', 'editor']), REACT, EDITOR_ENGINE]),
  ],
};
