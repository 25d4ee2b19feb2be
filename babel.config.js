const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

// Anyone can read these values in the shipped app. Importing another name from '@env' fails the build.
const PUBLIC_SETTINGS = [
  'HALQA_APP_STORE_URL',
  'HALQA_FIREBASE_API_KEY',
  'HALQA_FIREBASE_APP_ID',
  'HALQA_FIREBASE_PROJECT_ID',
  'HALQA_FUNCTIONS_REGION',
  'HALQA_INVITE_HOST',
  'HALQA_PLAY_STORE_URL',
  'HALQA_PORT_OFFSET',
  'HALQA_RECITATION_BASE_URL',
];

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into each module that uses one.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module:react-native-dotenv', { allowlist: PUBLIC_SETTINGS, quiet: true }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
