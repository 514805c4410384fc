// Packages that ship ES modules or untranspiled React Native syntax.
const transpiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'lucide-react-native',
  'three',
  '@exodus/bytes',
  'ensure-string',
  'safe-stable-stringify',
];

const sharedOptions = {
  transformIgnorePatterns: [`/node_modules/(?!${transpiledPackages.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  // Global lookups are slow in Jest's sandbox, and geometry code calls Math in its inner loops.
  sandboxInjectedGlobals: ['Math'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['<rootDir>/test/setup/mockNativeLibraries.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which doubles the time on two.
  maxWorkers: '100%',
  projects: [
    {
      ...nodeOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,modules,dev,test,benchmark}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/engine/'],
    },
    {
      ...nodeOptions,
      displayName: 'engine',
      testMatch: ['<rootDir>/test/engine/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
