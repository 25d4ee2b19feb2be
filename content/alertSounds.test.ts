import { statSync } from 'node:fs';
import path from 'node:path';
import { ADHAN_RECORDINGS, getSoundFileName } from '../src/features/alerts/adhanRecordings';
import { PRAYERS } from '../src/features/prayerTimes/prayerDay';
import { describeWithSources } from './describeWithSources';
import { BUILD_DIRECTORY } from './directories';
import { runFfmpeg } from './recitation/ffmpeg';
import { measureLoudness, TARGET_LOUDNESS_LUFS } from './steps/alertSounds';

const SOUNDS = [...PRAYERS, 'tone'];
const getFullPath = sound =>
  path.join(BUILD_DIRECTORY, `sounds/android/raw/${getSoundFileName(sound)}.mp3`);
const getClipPath = sound =>
  path.join(BUILD_DIRECTORY, `sounds/ios/${getSoundFileName(sound)}.caf`);

describeWithSources(
  PRAYERS.map(name => ADHAN_RECORDINGS[name].source),
  'alert sounds',
  () => {
    test.each(SOUNDS)('the iOS clip of %s is shorter than 30 seconds', async sound => {
      const samples = await runFfmpeg(['-i', getClipPath(sound), '-ar', '1000', '-f', 'u8', '-']);
      expect(samples.length / 1000).toBeLessThan(30);
    });

    test.each(SOUNDS.flatMap(sound => [getFullPath(sound), getClipPath(sound)]))(
      'file %# is within 1.5 LU of the target loudness',
      async filePath => {
        const loudness = await measureLoudness(['-i', filePath]);
        expect(Math.abs(loudness - TARGET_LOUDNESS_LUFS)).toBeLessThanOrEqual(1.5);
      },
    );

    test('the Android sounds take at most 6 MB', () => {
      const byteCount = SOUNDS.reduce((sum, sound) => sum + statSync(getFullPath(sound)).size, 0);
      expect(byteCount).toBeLessThanOrEqual(6_000_000);
    });
  },
);
