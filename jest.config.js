import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// Packages that ship only as ES modules, which Jest has to compile too.
const ES_MODULES = ['supercluster', 'kdbush'];

function projectFor(platform) {
  const [allowList, ...others] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.js'],
    transformIgnorePatterns: [allowList.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...others],
  };
}

export default { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000, maxWorkers: 2 };
