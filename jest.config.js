const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/scene', '<rootDir>/dev'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: { '\\.(html|db)$': '<rootDir>/src/testing/assetId.ts' },
  // These packages ship only ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(react-error-boundary|suncalc|three|'),
  ),
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    // Logic that renders nothing is the same on both platforms, so it runs once.
    createProject('android', ['**/*.test.tsx', '**/src/native/*.test.ts']),
  ],
};
