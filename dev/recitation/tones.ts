import { runFfmpeg } from '../../content/recitation/ffmpeg';
import { hasOpeningBasmala } from '../../src/features/quran/surahs';
import { unpackIntegers } from '../../src/features/content/packedIntegers';
import { getVerseCount } from '../../src/features/quran/verses';
import { TRAILING_SILENCE_MS, VERSE_GAP_MS } from '../../src/features/recitation/surahIndex';
import { TICK_MS, type VerseTimings } from '../../src/features/recitation/wordTimings';

// An MP3 frame at 16 kHz and 8 kbit/s holds 36 ms in 36 bytes. Without the bit reservoir, frames are
// independent, so hours of audio are assembled by copying instead of encoding.
const FRAME_MS = 36;
const FRAME_BYTES = 36;
const FRAME_FORMAT =
  '-ar 16000 -ac 1 -b:a 8k -reservoir 0 -write_xing 0 -id3v2_version 0 -f mp3'.split(' ');

const BASMALA_MS = 2_000;
const LAST_WORD_MS = 1_500;
const UNTIMED_VERSE = [0, 100, 100];

export type ToneLayout = {
  verseOffsetsMs: number[];
  durationMs: number;
  toneStartsMs: number[];
  bytes: number;
};

export type ToneFrames = { tone: Buffer; silence: Buffer };

export async function encodeToneFrames(): Promise<ToneFrames> {
  const encode = (source: string): Promise<Buffer> =>
    runFfmpeg(['-f', 'lavfi', '-i', source, ...FRAME_FORMAT, '-']);
  const [tone, silence] = await Promise.all([
    encode('sine=frequency=440:duration=0.15,afade=t=out:d=0.15'),
    encode('anullsrc=duration=0.1'),
  ]);
  return { tone, silence: silence.subarray(0, FRAME_BYTES) };
}

/** Schedules one tone at the start of each word, so that the highlight can be checked by ear. */
export function layOutTones(surah: number, surahTimings: VerseTimings[]): ToneLayout {
  const verseOffsetsMs: number[] = [];
  const toneStartsMs: number[] = [];
  let positionMs = hasOpeningBasmala(surah) ? BASMALA_MS : 0;
  for (let verseIndex = 0; verseIndex < getVerseCount(surah); verseIndex++) {
    const timings = surahTimings[verseIndex];
    verseOffsetsMs.push(positionMs);
    for (const tickCount of timings ? unpackIntegers(timings) : UNTIMED_VERSE) {
      positionMs += tickCount * TICK_MS;
      toneStartsMs.push(positionMs);
    }
    positionMs += LAST_WORD_MS + VERSE_GAP_MS;
  }
  const bytes = Math.ceil((positionMs + TRAILING_SILENCE_MS) / FRAME_MS) * FRAME_BYTES;
  return { verseOffsetsMs, durationMs: positionMs, toneStartsMs, bytes };
}

export function renderTones(layout: ToneLayout, { tone, silence }: ToneFrames): Buffer {
  const audio = Buffer.alloc(layout.bytes, silence);
  for (const startMs of layout.toneStartsMs) {
    tone.copy(audio, Math.floor(startMs / FRAME_MS) * FRAME_BYTES);
  }
  return audio;
}
