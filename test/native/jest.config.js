const path = require('node:path');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/screens.test.tsx', `**/*.${platform}.test.tsx`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify|@exodus|standard-navigation))',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 240_000 };
