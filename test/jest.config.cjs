const path = require('node:path');

const rootDir = path.join(__dirname, '..');
const SCRIPT_PATTERN = '\\.[jt]sx?$';
// Prefixes of the packages that ship JSX, Flow, TypeScript or only ES modules.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@reduxjs',
  'react-redux',
  'immer',
  '@noble',
  'uuid',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { [SCRIPT_PATTERN]: scriptTransform, ...assetTransforms } = preset.transform;
  const babelOptions = {
    caller: scriptTransform[1].caller,
    configFile: path.join(rootDir, 'mobile/babel.config.cjs'),
  };
  return {
    ...preset,
    displayName: platform,
    rootDir,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.jsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...assetTransforms, '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/fakes/installFakes.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
  };
}

module.exports = {
  rootDir,
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 300_000,
  // Each test file also runs a server and a worker.
  maxWorkers: '50%',
  // A worker keeps the modules of each finished file, and would run out of heap on two cores.
  workerIdleMemoryLimit: '1GB',
};
