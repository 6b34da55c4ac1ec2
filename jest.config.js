// Rules and editor code need no React Native, so they skip its slow preset.
const plainTypeScript = {
  // Reading a global is slow in Jest's sandbox, and the property tests read many.
  sandboxInjectedGlobals: [
    'Array',
    'Map',
    'Math',
    'Number',
    'Object',
    'Reflect',
    'String',
  ],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          [
            'module:@react-native/babel-preset',
            {unstable_transformProfile: 'hermes-stable'},
          ],
        ],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!@exodus)'],
};

const PHONE_TESTS = ['<rootDir>/(src|test)/**/*.test.tsx'];
// These reach code, ours or a library's, that differs by platform. The whole
// app's test covers the shared headers, tabs and backdrops.
const PLATFORM_TESTS = [
  '<rootDir>/src/native/**/*.test.tsx',
  '<rootDir>/src/screens/(boards|focus|settings)/**/*.test.tsx',
  '<rootDir>/src/screens/notebooks/PageEditorScreen.test.tsx',
  '<rootDir>/test/App.test.tsx',
];

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch,
  // This is the preset's own pattern, so it takes the place of babel-jest there.
  transform: {
    '^.+\\.(js|ts|tsx)$': '<rootDir>/test/compiling/jestTransformer.js',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phoneSetup.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/fakes/stylesheet.js',
    // Metro loads these libraries' source, which is also what patches/ changes.
    '^(react-native-draggable-flatlist|@gorhom/bottom-sheet)$':
      '<rootDir>/node_modules/$1/src/index',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@exodus|@gorhom|@notifee|@reduxjs|nativewind|react-redux|immer|standard-navigation|uuid)',
  ],
});

module.exports = {
  // The first render under the React Native preset compiles what it imports.
  testTimeout: 60_000,
  projects: [
    {
      ...plainTypeScript,
      displayName: 'rules',
      testMatch: ['<rootDir>/(common|src|test)/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setup.js'],
    },
    {
      ...plainTypeScript,
      displayName: 'editor',
      testEnvironment: 'jsdom',
      testMatch: ['<rootDir>/editor/**/*.test.ts'],
    },
    phone('ios', PHONE_TESTS),
    phone('android', PLATFORM_TESTS),
  ],
};
