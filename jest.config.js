const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(.*/)?(?<!node_modules/.*)(dist|generated|\\.cache)/'],
};

const inNode = (name) => ({
  ...shared,
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { '\\.(ts|mjs)$': '@swc/jest' },
  transformIgnorePatterns: [],
});

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/native/support/edge.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@?firebase|@sentry|nativewind|standard-navigation))',
  ],
});

module.exports = {
  // The first native test also waits for Babel to compile React Native.
  testTimeout: 300_000,
  projects: [...['unit', 'rules', 'functions'].map(inNode), ...['android', 'ios'].map(onPhone)],
};
