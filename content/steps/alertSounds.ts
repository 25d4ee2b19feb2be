import { ADHAN_RECORDINGS, getSoundFileName } from '../../src/features/alerts/adhanRecordings';
import { PRAYERS } from '../../src/features/prayerTimes/prayerDay';
import type { ContentStep, StepContext } from '../contentStep';
import { runFfmpeg } from '../recitation/ffmpeg';

type Sound = { fileName: string; inputArguments: string[]; seconds?: number; clipSeconds: number };

export const TARGET_LOUDNESS_LUFS = -14;
const CLIP_FADE_SECONDS = 0.8;

const TONE_SECONDS = 24;
/** Every 3 seconds, three decaying notes a fourth apart, starting at 660 Hz. */
const TONE_EXPRESSION = [660, 880, 1173]
  .map((frequency, index) => {
    const elapsed = `max(mod(t,3)-${index * 0.35},0)`;
    return `0.3*sin(2*PI*${frequency}*${elapsed})*exp(-2.5*${elapsed})`;
  })
  .join('+');

const TONE: Sound = {
  fileName: getSoundFileName('tone'),
  inputArguments: ['-f', 'lavfi', '-i', `aevalsrc='${TONE_EXPRESSION}':s=24000:d=${TONE_SECONDS}`],
  clipSeconds: TONE_SECONDS,
};

function listAdhans({ hasSource, getSourcePath }: StepContext): Sound[] {
  return PRAYERS.filter(name => hasSource(ADHAN_RECORDINGS[name].source)).map(name => {
    const { source, startSeconds, endSeconds, clipEndSeconds } = ADHAN_RECORDINGS[name];
    return {
      fileName: getSoundFileName(name),
      inputArguments: ['-ss', `${startSeconds}`, '-i', getSourcePath(source)],
      seconds: endSeconds && endSeconds - startSeconds,
      clipSeconds: clipEndSeconds - startSeconds,
    };
  });
}

/** Returns the integrated loudness in LUFS of the input, mixed to mono. */
export async function measureLoudness(inputArguments: string[]): Promise<number> {
  const filter =
    'aformat=channel_layouts=mono,ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=-';
  const output = await runFfmpeg([...inputArguments, '-af', filter, '-f', 'null', '-']);
  // Each frame prints the loudness so far.
  return Number(output.toString().split('lavfi.r128.I=').at(-1));
}

async function encodeSound(
  inputArguments: string[],
  filters: string[],
  outputArguments: string[],
): Promise<void> {
  const gain = TARGET_LOUDNESS_LUFS - (await measureLoudness(inputArguments));
  const normalize = [
    'aformat=channel_layouts=mono:sample_rates=24000',
    `volume=${gain}dB`,
    'alimiter=limit=0.89:level=false',
  ];
  await runFfmpeg([
    ...inputArguments,
    '-map_metadata',
    '-1',
    '-af',
    [...normalize, ...filters].join(),
    ...outputArguments,
  ]);
}

async function writeSound(sound: Sound, { createOutputPath }: StepContext): Promise<void> {
  const { fileName, inputArguments, seconds, clipSeconds } = sound;
  await encodeSound(
    [...(seconds ? ['-t', `${seconds}`] : []), ...inputArguments],
    [],
    ['-c:a', 'libmp3lame', '-b:a', '48k', createOutputPath(`sounds/android/raw/${fileName}.mp3`)],
  );
  // iOS accepts only PCM, IMA4, µ-law and A-law for a notification sound.
  await encodeSound(
    ['-t', `${clipSeconds}`, ...inputArguments],
    [`afade=t=out:st=${clipSeconds - CLIP_FADE_SECONDS}:d=${CLIP_FADE_SECONDS}`],
    ['-c:a', 'adpcm_ima_qt', createOutputPath(`sounds/ios/${fileName}.caf`)],
  );
}

/** Each adhan and the alarm tone at one loudness: whole for Android, and as a clip for iOS. */
export const step: ContentStep = {
  optionalSources: PRAYERS.map(name => ADHAN_RECORDINGS[name].source),
  async run(context) {
    await Promise.all([TONE, ...listAdhans(context)].map(sound => writeSound(sound, context)));
  },
};
