// Packages that ship ES modules, Flow or JSX, which Jest must compile.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@dr.pogodin',
  '@exodus/bytes',
  '@peculiar',
  'asn1js',
  'react-redux',
  'immer',
  'uuid',
  'p-limit',
  'yocto-queue',
  'qr',
  'htmlparser2',
  'entities',
  'dom(elementtype|handler|utils|-serializer)',
];

const sharedConfig = {
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

const buildAppConfig = defaultPlatform => ({
  ...sharedConfig,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform, platforms: ['android', 'ios', 'native']},
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  fakeTimers: {enableGlobally: true},
});

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: [
        '<rootDir>/test/{assets,contract,domain,scripts,services,sources,storage}/**/*.test.js',
      ],
    },
    {
      ...buildAppConfig('android'),
      displayName: 'app',
      testMatch: [
        '<rootDir>/test/{acceptance,components,native,screens}/**/*.test.js',
      ],
    },
    {
      ...buildAppConfig('ios'),
      displayName: 'ios',
      testMatch: ['<rootDir>/test/ios/**/*.test.js'],
    },
  ],
};
