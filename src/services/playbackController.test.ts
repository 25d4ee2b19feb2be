import { FAKE_VERSE_MS, loadFakeTrack } from '../../dev/fakes/playback';
import { startPlayback, toVerse } from '../../dev/testing/startPlayback';
import { IDLE_PLAYBACK } from '../features/recitation/playbackState';

describe('position', () => {
  test('starts at the offset of any verse', async () => {
    const { player } = await startPlayback('2:255');
    expect(player).toMatchObject({ positionMs: 255 * FAKE_VERSE_MS, isPlaying: true });
  });

  test('verse 1 starts with the basmala, during which no word is highlighted', async () => {
    const { player, getState } = await startPlayback('2:1');
    expect([player.positionMs, getState().words]).toEqual([0, { first: 0, endExclusive: 0 }]);
  });

  test('the highlight has no drift after an hour and a seek', async () => {
    const { playback, advance, getState } = await startPlayback('2:1');
    await advance(3_600_000);
    playback.seek(10 * FAKE_VERSE_MS);
    await advance(2_500);
    expect(getState()).toMatchObject({ verse: { verse: 10 }, words: { first: 2 } });
  });

  test('follows a seek from the lock screen', async () => {
    const { events, advance, getState } = await startPlayback('2:20');
    await advance(100);
    events.onProgress(100 * FAKE_VERSE_MS + 1_000);
    expect(getState()).toMatchObject({ verse: { verse: 100 }, words: { first: 1 } });
  });

  test('ignores a position that was reported before a seek', async () => {
    const { playback, events, visitedVerses } = await startPlayback('2:20');
    playback.skipVerse(1);
    events.onProgress(20 * FAKE_VERSE_MS + 50);
    expect(visitedVerses).toEqual(['2:20', '2:21']);
  });

  test('previous from verse 1 goes to the end of the previous surah', async () => {
    const { playback, advance, player } = await startPlayback('2:1');
    playback.skipVerse(-1);
    await advance();
    expect(player).toMatchObject({ source: { title: '1' }, positionMs: 6 * FAKE_VERSE_MS });
  });

  test('a change of reciter restarts the current verse', async () => {
    let reciterId = 'Husary_128kbps';
    const { playback, advance, player } = await startPlayback('2:5', {
      getReciterId: () => reciterId,
    });
    await advance(1_000);
    reciterId = 'Alafasy_128kbps';
    playback.reload();
    await advance();
    expect(player).toMatchObject({ source: { artist: reciterId }, positionMs: 5 * FAKE_VERSE_MS });
  });

  test('a slow load does not replace a later request', async () => {
    let finishFirstLoad;
    const firstLoad = new Promise(resolve => (finishFirstLoad = resolve));
    const { playback, advance, player } = await startPlayback('2:1', {
      loadTrack: (reciterId, surah) => (surah === 2 ? firstLoad : loadFakeTrack(reciterId, surah)),
    });
    playback.start({ first: toVerse('36:1') });
    await advance();
    finishFirstLoad(await loadFakeTrack('Husary_128kbps', 2));
    await advance();
    expect(player.source.title).toBe('36');
  });
});

describe('continuation', () => {
  test('goes on to the next surah without an end event', async () => {
    const { advance, visitedVerses } = await startPlayback('112:4');
    await advance(3.5 * FAKE_VERSE_MS);
    expect(visitedVerses).toEqual(['112:4', '113:1', '113:2']);
  });

  test('an end event alone also goes on to the next surah', async () => {
    const { events, advance, player } = await startPlayback('112:4');
    await advance(100);
    events.onPlayingChange(false);
    events.onEnd();
    await advance();
    expect(player).toMatchObject({ source: { title: '113' }, isPlaying: true });
  });

  test('becomes idle at the end of the Quran', async () => {
    const { advance, getState } = await startPlayback('114:6');
    await advance(FAKE_VERSE_MS);
    expect(getState()).toEqual(IDLE_PLAYBACK);
  });

  test('a selection across surahs stops before the verse that follows it', async () => {
    const { advance, player, visitedVerses } = await startPlayback('112:4', { last: '113:2' });
    await advance(10 * FAKE_VERSE_MS);
    expect([visitedVerses, player.source]).toEqual([['112:4', '113:1', '113:2'], null]);
  });

  test('repeats a verse', async () => {
    const { playback, advance, visitedVerses, player } = await startPlayback('2:255');
    playback.setRepeat({ mode: 'verse' });
    await advance(5 * FAKE_VERSE_MS);
    expect([visitedVerses, player.isPlaying]).toEqual([['2:255'], true]);
  });

  test.each([
    ['2:285', '2:286', 4.5],
    ['112:4', '113:1', 6.5],
  ])('repeats the range from %s to %s', async (first, last, verseCount) => {
    const { playback, advance, visitedVerses } = await startPlayback(first);
    playback.setRepeat({ mode: 'range', range: { first: toVerse(first), last: toVerse(last) } });
    await advance(verseCount * FAKE_VERSE_MS);
    expect(visitedVerses).toEqual([first, last, first, last, first]);
  });

  test('the verse after a repeated range does not play while its first surah loads', async () => {
    const loadTrack = jest.fn(loadFakeTrack);
    const { playback, advance, player } = await startPlayback('113:1', { loadTrack });
    const range = { first: toVerse('112:4'), last: toVerse('113:1') };
    playback.setRepeat({ mode: 'range', range });
    loadTrack.mockReturnValue(new Promise(() => undefined));
    await advance(3 * FAKE_VERSE_MS);
    expect(player.positionMs).toBeLessThan(2 * FAKE_VERSE_MS);
  });

  test('skipping out of a repeated range ends the repeat', async () => {
    const { playback, getState } = await startPlayback('2:5');
    playback.setRepeat({ mode: 'range', range: { first: toVerse('2:4'), last: toVerse('2:5') } });
    playback.skipVerse(1);
    expect(getState().repeat).toEqual({ mode: 'off' });
  });
});

describe('a download that completes while its surah streams', () => {
  async function downloadDuringVerse(verse) {
    let isDownloaded = false;
    const started = await startPlayback(verse, {
      isDownloaded: () => isDownloaded,
      loadTrack: async (reciterId, surah) => ({
        ...(await loadFakeTrack(reciterId, surah)),
        uri: isDownloaded ? 'download' : 'stream',
      }),
    });
    await started.advance(1_000);
    isDownloaded = true;
    return started;
  }

  test('does not interrupt the verse', async () => {
    const { advance, player } = await downloadDuringVerse('2:10');
    await advance(1_000);
    expect(player.source.uri).toBe('stream');
  });

  test('plays from the next verse on', async () => {
    const { advance, player } = await downloadDuringVerse('2:10');
    await advance(2 * FAKE_VERSE_MS);
    expect(player).toMatchObject({
      source: { uri: 'download', startPositionMs: 11 * FAKE_VERSE_MS },
      isPlaying: true,
    });
  });

  test('plays when another verse is requested', async () => {
    const { playback, advance, player } = await downloadDuringVerse('2:10');
    playback.start({ first: toVerse('2:255') });
    await advance();
    expect(player.source.uri).toBe('download');
  });

  test('plays after a pause', async () => {
    const { playback, advance, player } = await downloadDuringVerse('2:10');
    playback.pause();
    playback.resume();
    await advance();
    expect(player).toMatchObject({ source: { uri: 'download' }, isPlaying: true });
  });
});
