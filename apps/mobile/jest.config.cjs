const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModules.ts'],
    // Libraries that are published as ES modules only.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(temporal-|@gorhom|@shopify|'),
    ),
  };
};

// The first test of a run waits for Babel to transform the whole app.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
