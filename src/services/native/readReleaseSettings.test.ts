import { transformFileSync } from '@babel/core';
import { Platform } from 'react-native';

const SETTINGS = {
  HALQA_FIREBASE_API_KEY: 'key',
  HALQA_FIREBASE_PROJECT_ID: 'project',
  HALQA_FIREBASE_APP_ID: 'app',
  HALQA_INVITE_HOST: 'halqa.example',
  HALQA_RECITATION_BASE_URL: 'https://audio.example/',
  HALQA_APP_STORE_URL: 'https://ios.example',
  HALQA_PLAY_STORE_URL: 'https://android.example',
};

/** Babel inlines the settings at compile time, so each case compiles the module again. */
function compileAndRead(settings) {
  const environment = jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });
  const { code } = transformFileSync(require.resolve('./readReleaseSettings'), {
    configFile: false,
    presets: ['module:@react-native/babel-preset'],
    plugins: [['module:react-native-dotenv', { path: 'absent.env', quiet: true }]],
  });
  environment.restore();
  const moduleExports = {};
  new Function('exports', 'require', code)(moduleExports, require);
  return moduleExports.readReleaseSettings();
}

test('maps the environment to settings, with the default region', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(compileAndRead(SETTINGS)).toEqual({
    firebaseApiKey: 'key',
    firebaseProjectId: 'project',
    firebaseAppId: 'app',
    functionsRegion: 'europe-west1',
    inviteBaseUrl: 'https://halqa.example',
    recitationBaseUrl: 'https://audio.example',
    storeUrl: 'https://android.example',
  });
});

test('uses the App Store page on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(compileAndRead(SETTINGS).storeUrl).toBe('https://ios.example');
});

test('names a missing setting', () => {
  expect(() => compileAndRead({ ...SETTINGS, HALQA_INVITE_HOST: '' })).toThrow('inviteBaseUrl');
});
