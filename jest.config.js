const TRANSFORMED = 'nativewind|@gluestack-ui|@gorhom|@noble|';

// These screens, and the code under them, do the same on both platforms. Any other test runs on both.
const ANDROID_ONLY = [
  'backup',
  'cooling',
  'measurePickers',
  'measureSteps',
  'profileEditor',
  'readings',
  'settings',
  'shield',
  'statements',
  'today',
];

const project = (platform) => {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    // The platform presets leave Babel without the project's own configuration.
    transform: require('jest-expo/jest-preset').transform,
    resolver: '<rootDir>/test/phone/resolver.js',
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    testPathIgnorePatterns: platform === 'ios' ? ANDROID_ONLY.map((name) => `/${name}\\.test\\.`) : [],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/phone/setup.ts',
    ],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((skip) =>
      skip.replace('(?!(', `(?!(${TRANSFORMED}`),
    ),
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
