// Every date must come from Europe/Oslo, whatever the phone's time zone.
process.env.TZ = 'America/New_York';

// These packages are published as ES modules or with Flow types.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@rnmapbox',
  'standard-navigation',
  'gifted-charts-core',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first screen test of a run also transforms the lazily loaded parts of React Native.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
