const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/screens'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.js'],
});

export default { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000, maxWorkers: 2 };
