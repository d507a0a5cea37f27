const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'sonner-native',
  '@shopify/flash-list',
  '@op-engineering/op-sqlite',
  '@likashefqet/react-native-image-zoom',
];

const project = (platform, timeZone) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/test/zonedEnvironment.js',
  testEnvironmentOptions: { timeZone },
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // Metro gives the phone joi's browser build, so the tests use the same one.
  moduleNameMapper: { '^joi$': 'joi/dist/joi-browser.min.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  // UTC+14 and UTC−11, so that a day which moves with the time zone fails one or the other.
  projects: [project('ios', 'Pacific/Kiritimati'), project('android', 'Pacific/Pago_Pago')],
  // The routes compile inside the first screen test.
  testTimeout: 180_000,
};
