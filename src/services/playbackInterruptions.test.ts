import { FAKE_VERSE_MS } from '../../dev/fakes/playback';
import { startPlayback } from '../../dev/testing/startPlayback';

describe('interruptions', () => {
  test('pauses for a call and resumes after it', async () => {
    const { events, player } = await startPlayback('2:10');
    events.onFocusChange(false);
    expect(player.isPlaying).toBe(false);
    events.onFocusChange(true);
    expect(player.isPlaying).toBe(true);
  });

  test('stays paused after a call that came during a pause', async () => {
    const { playback, events, player } = await startPlayback('2:10');
    playback.pause();
    events.onFocusChange(false);
    events.onFocusChange(true);
    expect(player.isPlaying).toBe(false);
  });

  test('a returning focus does not undo a later pause from the lock screen', async () => {
    const { playback, events, advance, getState } = await startPlayback('2:10');
    events.onFocusChange(false);
    playback.resume();
    await advance(100);
    events.onPlayingChange(false);
    events.onFocusChange(true);
    expect(getState().isPlaying).toBe(false);
  });

  test('pauses when the headphones are unplugged', async () => {
    const { events, player } = await startPlayback('2:10');
    events.onHeadphonesUnplugged();
    expect(player.isPlaying).toBe(false);
  });

  test('shows a pause from the lock screen', async () => {
    const { events, advance, getState } = await startPlayback('2:10');
    await advance(100);
    events.onPlayingChange(false);
    expect(getState().isPlaying).toBe(false);
  });

  test('the stop that a seek causes is not a pause', async () => {
    const { playback, events, getState } = await startPlayback('2:10');
    playback.skipVerse(1);
    events.onPlayingChange(false);
    expect(getState().isPlaying).toBe(true);
  });

  test('a skip while the buffer is empty plays on', async () => {
    const { playback, events, advance, player } = await startPlayback('2:10');
    await advance(100);
    events.onPlayingChange(false);
    events.onBufferingChange(true);
    playback.skipVerse(1);
    expect(player.isPlaying).toBe(true);
  });

  test('buffering after a pause from the lock screen is still a pause', async () => {
    const { events, advance, getState } = await startPlayback('2:10');
    await advance(100);
    events.onPlayingChange(false);
    await advance(1_000);
    events.onBufferingChange(true);
    expect(getState().isPlaying).toBe(false);
  });

  test('buffering that ends while another surah loads is not shown afterwards', async () => {
    const { playback, events, advance, getState } = await startPlayback('2:1');
    events.onBufferingChange(true);
    playback.skipVerse(-1);
    events.onBufferingChange(false);
    await advance();
    expect(getState().isBuffering).toBe(false);
  });

  test('a skip during a pause stays paused while it buffers', async () => {
    const { playback, events, getState } = await startPlayback('2:10');
    playback.pause();
    playback.skipVerse(1);
    events.onBufferingChange(true);
    expect(getState().isPlaying).toBe(false);
  });
});

describe('failures', () => {
  test('a load without a connection fails as offline', async () => {
    const { getState } = await startPlayback('2:10', {
      loadTrack: () => Promise.reject(new Error('No route to host.')),
      network: { isOnline: () => false },
    });
    expect(getState()).toMatchObject({ failure: 'offline', isPlaying: false });
  });

  test('a retry after a stream error continues at the same verse', async () => {
    const { playback, events, advance, player } = await startPlayback('2:10');
    await advance(1.5 * FAKE_VERSE_MS);
    events.onError(new Error('Source error.'));
    playback.resume();
    await advance();
    expect(player).toMatchObject({ isPlaying: true, positionMs: 11 * FAKE_VERSE_MS });
  });
});
