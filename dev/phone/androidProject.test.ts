import { XMLParser } from 'fast-xml-parser';
import { existsSync, readFileSync } from 'node:fs';
import appConfig from '../../app.json';
import { LANGUAGES } from '../../src/features/accounts/profile';

const MAIN_DIRECTORY = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

const readSource = path => readFileSync(`${MAIN_DIRECTORY}/${path}`, 'utf8');
const { manifest } = parser.parse(readSource('AndroidManifest.xml'));
const [activity, alarmActivity] = manifest.application.activity;
const findLinkFilter = scheme =>
  activity['intent-filter'].find(({ data }) => data?.scheme === scheme);

test('opens halqa:// links from a browser', () => {
  expect(findLinkFilter('halqa').category).toContainEqual({
    name: 'android.intent.category.BROWSABLE',
  });
});

test('verifies App Links for /join/ on the invite host only', () => {
  expect(findLinkFilter('https')).toMatchObject({
    autoVerify: 'true',
    data: { host: '${inviteHost}', pathPrefix: '/join/' },
  });
});

test('delivers a link to the running activity', () => {
  expect(activity.launchMode).toBe('singleTask');
});

test('declares every language of the app', () => {
  const { locale } = parser.parse(readSource('res/xml/locales_config.xml'))['locale-config'];
  expect(locale.map(({ name }) => name)).toEqual(LANGUAGES);
});

test('supports right-to-left layout', () => {
  expect(manifest.application.supportsRtl).toBe('true');
});

test('removes the storage permission that react-native-fs declares', () => {
  expect(manifest['uses-permission']).toContainEqual({
    name: 'android.permission.WRITE_EXTERNAL_STORAGE',
    node: 'remove',
  });
});

test('has the small icon that notifications name', () => {
  expect(existsSync(`${MAIN_DIRECTORY}/res/drawable/ic_notification.xml`)).toBe(true);
});

test('starts the component that the entry points register', () => {
  expect(readSource('java/app/halqa/MainActivity.kt')).toContain(`String = "${appConfig.name}"`);
});

test('names the dev entry point in debug builds only', () => {
  expect(readSource('java/app/halqa/MainApplication.kt')).toContain(
    'if (BuildConfig.DEBUG) "dev/phone/index" else "index"',
  );
});

test('does not sign a release with the debug key', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8')).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

test.each(['RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'USE_FULL_SCREEN_INTENT'])(
  'requests %s for alerts',
  name => {
    expect(manifest['uses-permission']).toContainEqual({ name: `android.permission.${name}` });
  },
);

test('shows only the alarm over the lock screen', () => {
  expect(manifest.application.activity.filter(({ showWhenLocked }) => showWhenLocked)).toEqual([
    alarmActivity,
  ]);
});

test('keeps the alarm in a task that no other app can start', () => {
  expect(alarmActivity).toMatchObject({
    name: '.AlarmActivity',
    exported: 'false',
    launchMode: 'singleInstance',
  });
});

test('starts the alarm component that registerApp registers', () => {
  const [, name] = readSource('java/app/halqa/AlarmActivity.kt').match(/String = "(\w+)"/);
  expect(readFileSync('src/app/registerApp.tsx', 'utf8')).toContain(`registerComponent('${name}'`);
});

test('implements each method of the alarm module that the app declares', () => {
  const listNames = (source, pattern) => [...source.matchAll(pattern)].map(([, name]) => name);
  expect(
    listNames(readSource('java/app/halqa/AlarmModule.kt'), /@ReactMethod\s+fun (\w+)/g),
  ).toEqual(
    listNames(readFileSync('src/services/native/alarmModule.ts', 'utf8'), /^ {2}(\w+): \(/gm),
  );
});
