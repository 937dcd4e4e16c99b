const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.tsx'],
    globalSetup: '<rootDir>/tests/support/startBackend.cjs',
    setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModules.ts', '<rootDir>/tests/support/playbackModules.ts'],
    moduleNameMapper: {
      // Its default build here is the browser's, which has nothing to send with.
      '^axios$': require.resolve('axios'),
      // The entry that Metro takes.
      '^react-native-track-player$': 'react-native-track-player/src',
    },
    // Libraries that are published as ES modules only.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@noble|@gorhom|@shopify|'),
    ),
  };
};

// The first test of a run waits for Babel to transform the whole app.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
