const { availableParallelism } = require('node:os');

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/.cache/'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = {
  testTimeout: 120_000,
  // Jest's default is one worker on two cores, which idles while a test waits for the emulators.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,content,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.emulator\\.test\\.ts$', '<rootDir>/src/services/native/'],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/services/native/**/*.test.ts'],
      modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?![^/]*react-native|@react-navigation|@[^/]+/(react-native|flash-list))',
      ],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/functions/**/*.test.ts', '<rootDir>/{src,dev}/**/*.emulator.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/e2e/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/e2e/support/setup.ts'],
    },
  ],
};
