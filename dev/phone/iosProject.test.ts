import { existsSync, readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { LANGUAGES } from '../../src/features/accounts/profile';

const readSource = path => readFileSync(`ios/Halqa/${path}`, 'utf8');
const info = plist.parse(readSource('Info.plist'));
const project = xcode.project('ios/Halqa.xcodeproj/project.pbxproj').parseSync();

test('declares a scene delegate, without which an iOS 27 SDK build stops at launch', () => {
  const [configuration] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(configuration.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
});

test('compiles every Swift file', () => {
  const swiftFileNames = readdirSync('ios/Halqa').filter(name => name.endsWith('.swift'));
  const { files } = project.pbxSourcesBuildPhaseObj(project.getFirstTarget().uuid);
  expect(files.map(({ comment }) => comment).sort()).toEqual(
    swiftFileNames.map(name => `${name} in Sources`),
  );
});

test('registers the halqa:// scheme', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['halqa']);
});

test('associates release builds with the invite host', () => {
  const path = project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', 'Release');
  expect(plist.parse(readFileSync(`ios/${path}`, 'utf8'))).toMatchObject({
    'com.apple.developer.associated-domains': ['applinks:$(HALQA_INVITE_HOST)'],
  });
});

test('lets prayer alerts interrupt a Focus', () => {
  expect(plist.parse(readSource('Halqa.entitlements'))).toMatchObject({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('declares every language of the app', () => {
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
});

test('translates every permission text into every language', () => {
  const { strings } = JSON.parse(readSource('InfoPlist.xcstrings'));
  const permissionKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  expect(permissionKeys).not.toHaveLength(0);
  for (const key of permissionKeys) {
    expect(Object.keys(strings[key].localizations).sort()).toEqual([...LANGUAGES].sort());
  }
});

test('registers exactly the fonts that npm run content generated', () => {
  expect([...info.UIAppFonts].sort()).toEqual(readdirSync('build/assets/fonts').sort());
});

test.each([
  ['Debug', 'dev/phone/index.ts'],
  ['Release', 'index.js'],
])('%s builds bundle %s', (configuration, entryFile) => {
  expect(project.getBuildProperty('ENTRY_FILE', configuration)).toBe(entryFile);
});

test('copies the generated content in a build phase', () => {
  const phaseNames = project.getFirstTarget().firstTarget.buildPhases.map(({ comment }) => comment);
  expect(phaseNames).toContain('Copy content');
});

test('ships the privacy manifest, which the App Store requires', () => {
  const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);
  expect(files.map(({ comment }) => comment)).toContain('PrivacyInfo.xcprivacy in Resources');
});

test('references no missing source file', () => {
  const paths = Object.values(project.pbxFileReferenceSection())
    .map(reference => reference.path?.replaceAll('"', ''))
    .filter(path => path?.startsWith('Halqa/'));
  expect(paths).toContain(`Halqa/${info.UILaunchStoryboardName}.storyboard`);
  expect(paths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
});

test('has an opaque 1024-pixel icon, as the App Store requires', async () => {
  const icon = sharp('ios/Halqa/Images.xcassets/AppIcon.appiconset/AppIcon.png');
  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
