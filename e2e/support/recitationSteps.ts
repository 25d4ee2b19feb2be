import { createFileContentService } from '../../dev/fakes/content';
import { loadSample, SAMPLE_RECITER_ID } from '../../dev/recitation/samples';
import { createTestUser } from '../../dev/testing/createTestUser';
import { unpackIntegers } from '../../src/features/content/packedIntegers';
import { TICK_MS } from '../../src/features/recitation/wordTimings';
import { loadSurahTimings } from '../../src/services/recitationTrack';
import { openPhone } from './openPhone';
import { PREVIEW_URL, type Phone } from './Phone';

export const RECITATION_URLS = `${PREVIEW_URL}/recitation/**`;

/** `word` is "verse:index". */
export type WordTime = { word: string; positionMs: number };

export async function openListenerPhone(): Promise<Phone> {
  return openPhone({ user: await createTestUser({ displayName: 'Elif' }) });
}

export async function openSampleDownloads(phone: Phone): Promise<void> {
  await phone.openLink('halqa://downloads');
  await phone.press(/^Mishary Alafasy/);
}

/** Unlike `setOffline` alone, this also cuts off the recitation host, which shares the app's origin. */
export async function disconnectPhone(phone: Phone): Promise<void> {
  await phone.setOffline(true);
  await phone.page.context().route(RECITATION_URLS, route => route.abort());
}

/** Returns the start of each word in the sample of `surah`, in order. */
export async function listWordStarts(surah: number): Promise<WordTime[]> {
  const { index } = await loadSample(SAMPLE_RECITER_ID, surah);
  const timings = await loadSurahTimings(createFileContentService(), SAMPLE_RECITER_ID, surah);
  return index.verseOffsetsMs.flatMap((offsetMs, verseIndex) => {
    let positionMs = offsetMs;
    return unpackIntegers(timings[verseIndex] ?? '').map((tickCount, wordIndex) => {
      positionMs += tickCount * TICK_MS;
      return { word: `${verseIndex + 1}:${wordIndex}`, positionMs };
    });
  });
}

/** Resolves when `lastWord` is highlighted, to each word with the audio's position at its first frame. */
export function recordHighlightedWords(phone: Phone, lastWord: string): Promise<WordTime[]> {
  return phone.page.evaluate(
    finalWord =>
      new Promise<WordTime[]>(resolve => {
        const audio = document.querySelector('audio') as HTMLAudioElement;
        const records: WordTime[] = [];
        window.halqa.highlight.subscribe(({ highlight }) => {
          if (!highlight?.words) return;
          const word = `${highlight.verse}:${highlight.words.first}`;
          requestAnimationFrame(() => {
            records.push({ word, positionMs: audio.currentTime * 1000 });
            if (word === finalWord) resolve(records);
          });
        });
      }),
    lastWord,
  );
}

export function getAudioState(phone: Phone): Promise<{ positionMs: number; url: string }> {
  return phone.page.locator('audio').evaluate((audio: HTMLAudioElement) => ({
    positionMs: audio.currentTime * 1000,
    url: audio.currentSrc,
  }));
}
