const TRANSFORMED = 'nativewind|@gluestack-ui|@gorhom|@noble|';

const project = (platform) => {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    // The platform presets leave Babel without the project's own configuration.
    transform: require('jest-expo/jest-preset').transform,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/phone/setup.ts',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The built copy reaches for a native developer menu when a sheet opens.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((skip) =>
      skip.replace('(?!(', `(?!(${TRANSFORMED}`),
    ),
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
