import { XMLParser } from 'fast-xml-parser';
import { existsSync, readFileSync } from 'node:fs';
import plist from 'plist';

const SERVICE_CLASS = 'com.brentvatne.exoplayer.VideoPlaybackService';

const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8'));

test('acceptance check 10: Android declares the media playback service', () => {
  expect([manifest.application.service].flat()).toContainEqual({
    name: SERVICE_CLASS,
    exported: 'false',
    foregroundServiceType: 'mediaPlayback',
    'intent-filter': { action: { name: 'androidx.media3.session.MediaSessionService' } },
  });
});

test('the installed react-native-video has that service', () => {
  const sourcePath = `android/src/main/java/${SERVICE_CLASS.replaceAll('.', '/')}.kt`;
  expect(existsSync(`node_modules/react-native-video/${sourcePath}`)).toBe(true);
});

test.each(['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'])(
  'acceptance check 10: Android requests %s',
  permission => {
    expect(manifest['uses-permission']).toContainEqual({
      name: `android.permission.${permission}`,
    });
  },
);

test('Back on the first screen of Android keeps the activity, which owns the player', () => {
  expect(readFileSync('android/app/src/main/java/app/halqa/MainActivity.kt', 'utf8')).toMatch(
    /override fun invokeDefaultOnBackPressed\(\) \{\s+moveTaskToBack\(true\)\s+\}/,
  );
});

test('acceptance check 10: iOS has the audio background mode', () => {
  const info = plist.parse(readFileSync('ios/Halqa/Info.plist', 'utf8'));
  expect(info.UIBackgroundModes).toContain('audio');
});
