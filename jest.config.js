import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'firebase',
  '@firebase',
  '@formatjs',
  '@reduxjs',
  'country-to-currency',
  'immer',
  'react-redux',
  '@tanstack',
  'standard-navigation',
];

// Large CommonJS builds inside those packages, which Babel would spend a fifth of its time on.
const PREBUILT_PATHS = [
  '/node_modules/@firebase/firestore/',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] }],
  },
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.js', '<rootDir>/src/**/*.test.js'],
    testEnvironment: '<rootDir>/test/phone/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
    // Firestore's React Native build talks through XMLHttpRequest, which Node lacks.
    moduleNameMapper: { '^@?firebase/firestore$': require.resolve('@firebase/firestore') },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`, ...PREBUILT_PATHS],
  };
}

export default {
  // The default, one less than the core count, would leave one of two cores idle.
  maxWorkers: 3,
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'domain', testMatch: ['<rootDir>/functions/domain/**/*.test.js'] },
    { ...nodeProject, displayName: 'server', testMatch: ['<rootDir>/test/{server,rules}/**/*.test.js'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
