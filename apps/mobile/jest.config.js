const path = require('node:path');

// The "react-native" export condition selects .mjs files, which Jest does not transform.
const lucideIconDirectory = path.dirname(require.resolve('lucide-react-native/icons/clock'));

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$': `${lucideIconDirectory}/$1.js`,
    },
    clearMocks: true,
  };
}

module.exports = {
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { displayName: 'prebuild', roots: ['<rootDir>/plugins'], transform: {} },
  ],
  // The first test of each file also transforms the app's modules.
  testTimeout: 180_000,
  maxWorkers: 2,
};
