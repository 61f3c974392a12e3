const { join } = require('node:path');

const app = join(__dirname, '../../mobile');

// These ship only as ES modules or untranspiled source.
const TRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: app,
    roots: [app, __dirname],
    testMatch: [join(__dirname, '**/*.test.{ts,tsx}')],
    // A file named for a platform runs only under that one.
    testPathIgnorePatterns: [`\\.(?!${platform})(ios|android)\\.test`],
    setupFilesAfterEnv: [join(__dirname, 'support/native-modules.ts')],
    // React Native's mocks would otherwise hold on to every view that was ever drawn.
    clearMocks: true,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: join(app, 'babel.config.js'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED.join('|')})`],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 240_000,
  maxWorkers: 2,
};
