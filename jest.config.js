/** Packages that publish ES modules or Flow, which Jest has to transform. */
const untranspiledPackages = [
  '@react-native.*',
  'react-native.*',
  '@react-navigation',
  '@gorhom',
  '@reactvision',
  '@dr.pogodin',
  '@notifee',
  '@invertase',
  'nanoid',
  'supercluster',
  'kdbush',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['**/*.test.[jt]s?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/build'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transform: {
    '\\.(glb|hdr|ttf)$':
      '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  clearMocks: true,
  maxWorkers: 2,
  // The first render of a file also transforms React Native's lazy modules.
  testTimeout: 60_000,
};
