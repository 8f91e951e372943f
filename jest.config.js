const preset = require('jest-expo/jest-preset');

/** Packages that ship untranspiled modules or worklets, in addition to the preset's. */
const TRANSFORMED_PACKAGES = '@gorhom|@rneui|@rnmapbox|@shopify/flash-list|d3-|internmap';

const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The entry that Metro uses. The worklets of the CommonJS build capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // The React Native build of axios needs XMLHttpRequest, which Jest lacks.
    '^axios$': require.resolve('axios'),
  },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES}|`),
    ...otherPatterns,
  ],
  testTimeout: 90_000,
};
