// Rules and editor code need no React Native, so they skip its slow preset.
const plainTypeScript = {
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
};

module.exports = {
  projects: [
    {
      ...plainTypeScript,
      displayName: 'rules',
      testMatch: ['<rootDir>/(common|src|test)/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/withoutNodeExtras.js'],
    },
    {
      ...plainTypeScript,
      displayName: 'editor',
      testEnvironment: 'jsdom',
      testMatch: ['<rootDir>/editor/**/*.test.ts'],
    },
  ],
};
