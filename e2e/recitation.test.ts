import { describeWithSources } from '../content/describeWithSources';
import { createFileContentService } from '../dev/fakes/content';
import { loadSample, SAMPLE_RECITER_ID } from '../dev/recitation/samples';
import { splitVerseWords } from '../src/features/quran/verseText';
import { getVerseStartMs } from '../src/features/recitation/surahIndex';
import { loadSurahText } from '../src/services/quranContent';
import { createFamilyWithJuz5, openJuzAs } from './support/groupSteps';
import {
  disconnectPhone,
  getAudioState,
  listWordStarts,
  openListenerPhone,
  openSampleDownloads,
  recordHighlightedWords,
} from './support/recitationSteps';

async function startFatiha() {
  const phone = await openListenerPhone();
  await phone.openLink('halqa://quran');
  await phone.press('Listen');
  return phone;
}

const waitForPosition = (phone, positionMs) =>
  phone.page.waitForFunction(
    target => document.querySelector('audio').currentTime * 1000 >= target,
    positionMs,
  );

/** The text that the reader draws on a coloured background. */
const readHighlightedText = phone =>
  phone.page
    .locator('[data-testid=verse-words] span')
    .evaluateAll(spans =>
      spans
        .filter(span => getComputedStyle(span).backgroundColor !== 'rgba(0, 0, 0, 0)')
        .map(span => span.textContent.trim()),
    );

describeWithSources(['sampleRecitation', 'wordTimings'], 'with the real al-Fatiha', () => {
  test('each word is highlighted in turn', async () => {
    const expectedWords = (await listWordStarts(1)).map(({ word }) => word);
    const phone = await openListenerPhone();
    await phone.openLink('halqa://quran');
    await phone.page.getByTestId('verse-row-1:1').waitFor();
    const recording = recordHighlightedWords(phone, '7:8');

    await phone.press('Listen');

    expect((await recording).map(({ word }) => word)).toEqual(expectedWords);
  });

  test('acceptance check 10: a download plays offline and the highlight follows in the background', async () => {
    const wordStarts = await listWordStarts(1);
    const phone = await openListenerPhone();
    await openSampleDownloads(phone);
    await phone.press('Download Al-Fatihah');
    await phone.waitForControl('Play Al-Fatihah');
    await phone.restart();
    await phone.getByRole('tablist').waitFor();
    await phone.openLink('halqa://quran');
    await disconnectPhone(phone);

    await phone.press('Listen');
    await phone.setForeground(false);
    // The last word of verse 1 lasts over three seconds, so a pause lands well inside a word.
    await waitForPosition(phone, wordStarts[3].positionMs + 200);
    await phone.setForeground(true);
    await phone.press('Pause');

    const { positionMs, url } = await getAudioState(phone);
    const { verses } = await loadSurahText(createFileContentService(), 1, 'hafs');
    const wordIndex = wordStarts.findLastIndex(start => start.positionMs <= positionMs);
    expect(url).toMatch(/^blob:/);
    expect(await readHighlightedText(phone)).toEqual([
      verses.flatMap(splitVerseWords)[wordIndex].text,
    ]);
  });
});

test('a speed and a seek in the player sheet reach the audio, which goes on to the next surah', async () => {
  const phone = await startFatiha();
  await waitForPosition(phone, 1);
  await phone.press('Pause');
  await phone.press(/^Open the player/);
  await phone.press(/^Speed/);
  await phone.press('2×', 'radio');
  const slider = phone.getByRole('slider', 'Place in the surah');

  await slider.click({ position: { x: (await slider.boundingBox()).width - 10, y: 20 } });
  await phone.waitForText('Verse 7 of 7');
  await phone.press('Play');

  await phone.waitForText(/^Verse \d+ of 286$/);
  await phone.page.waitForFunction(() => {
    const audio = document.querySelector('audio');
    return audio.src.endsWith('/2.mp3') && audio.playbackRate === 2 && audio.currentTime > 0;
  });
});

test('a surah that is not downloaded says so offline, and plays on a retry online', async () => {
  const phone = await openListenerPhone();
  await phone.openLink('halqa://quran');
  await disconnectPhone(phone);

  await phone.press('Listen');
  await phone.waitForText('No connection, and this surah is not downloaded.');
  await phone.setOffline(false);
  await phone.press('Try again');

  await waitForPosition(phone, 100);
});

test('"Listen to my part" plays from the first unread page to the end of the part', async () => {
  const { member } = await createFamilyWithJuz5(12);
  const phone = await openJuzAs(member, 5);

  await phone.press('Listen to my part');

  await phone.waitForControl('Page read');
  await phone.press(/^Open the player: An-Nisa 4:95/);
  await phone.waitForText('PLAYS UP TO 4:147');
  const { index } = await loadSample(SAMPLE_RECITER_ID, 4);
  await waitForPosition(phone, getVerseStartMs(index, 95) + 100);
});

test('signing out stops the playback', async () => {
  const phone = await startFatiha();
  await waitForPosition(phone, 100);
  const audio = await phone.page.locator('audio').elementHandle();

  await phone.page.evaluate(() => window.halqa.services.auth.signOut());

  await phone.page.waitForFunction(element => element.paused, audio);
  expect(await phone.page.evaluate(() => window.halqa.highlight.getState().highlight)).toBeNull();
});
