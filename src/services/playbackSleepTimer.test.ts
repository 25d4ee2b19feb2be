import { FAKE_VERSE_MS } from '../../dev/fakes/playback';
import { startPlayback, toVerse } from '../../dev/testing/startPlayback';

describe('sleep timer', () => {
  test('finishes the verse, then pauses at the start of the next', async () => {
    const { playback, advance, player } = await startPlayback('2:10');
    playback.setSleepTimer({ minutes: 10, deadline: 1.2 * FAKE_VERSE_MS });
    await advance(5 * FAKE_VERSE_MS);
    expect(player).toMatchObject({ isPlaying: false, positionMs: 12 * FAKE_VERSE_MS });
  });

  test('can wait for the end of the surah', async () => {
    const { playback, advance, player } = await startPlayback('112:2');
    playback.setSleepTimer('endOfSurah');
    await advance(10 * FAKE_VERSE_MS);
    expect(player).toMatchObject({ isPlaying: false, positionMs: 0, source: { title: '113' } });
  });

  test('for the end of the surah pauses at the end of a repeated range', async () => {
    const { playback, advance, player } = await startPlayback('2:10');
    playback.setRepeat({ mode: 'range', range: { first: toVerse('2:10'), last: toVerse('2:11') } });
    playback.setSleepTimer('endOfSurah');
    await advance(5 * FAKE_VERSE_MS);
    expect(player).toMatchObject({ isPlaying: false, positionMs: 10 * FAKE_VERSE_MS });
  });

  test('is dropped if it expires during a pause', async () => {
    const { playback, advance, getState } = await startPlayback('2:10');
    playback.setSleepTimer({ minutes: 10, deadline: 1_000 });
    playback.pause();
    await advance(2_000);
    playback.resume();
    expect(getState().sleepTimer).toBeNull();
  });
});
