import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AudioPlayer } from './AudioPlayer';

const mockCommands = { setSource: jest.fn(), resume: jest.fn(), pause: jest.fn(), seek: jest.fn() };

jest.mock('react-native-video', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return function Video({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCommands);
    return createElement('Video', { ...props, testID: 'video' });
  };
});

beforeEach(() => jest.clearAllMocks());

function renderPlayer(events = {}) {
  const ref = createRef();
  render(<AudioPlayer ref={ref} rate={1.5} {...events} />);
  return { player: ref.current, video: screen.getByTestId('video') };
}

test('acceptance check 10: the props keep audio alive with the screen locked or the ringer off', () => {
  expect(renderPlayer().video.props).toMatchObject({
    playInBackground: true,
    playWhenInactive: true,
    showNotificationControls: true,
    ignoreSilentSwitch: 'ignore',
    preventsDisplaySleepDuringVideoPlayback: false,
  });
});

test('reports progress at least every 100 ms', () => {
  expect(renderPlayer().video.props.progressUpdateInterval).toBeLessThanOrEqual(100);
});

test('loads by command, with the lock-screen titles and the start in milliseconds', () => {
  renderPlayer().player.load({ uri: '/a/1.mp3', startPositionMs: 6_200, title: 'T', artist: 'A' });
  expect(mockCommands.setSource).toHaveBeenCalledWith({
    uri: '/a/1.mp3',
    startPosition: 6_200,
    metadata: { title: 'T', artist: 'A', description: 'A' },
  });
});

test('seeks in seconds', () => {
  renderPlayer().player.seek(6_200);
  expect(mockCommands.seek).toHaveBeenCalledWith(6.2);
});

test('unload pauses and replaces the native player', () => {
  const { player, video } = renderPlayer();
  act(() => player.unload());
  expect(mockCommands.pause).toHaveBeenCalled();
  expect(screen.getByTestId('video') === video).toBe(false);
});

test.each([
  ['onProgress', { currentTime: 1.234 }, 'onProgress', 1_234],
  ['onPlaybackStateChanged', { isPlaying: false }, 'onPlayingChange', false],
  ['onBuffer', { isBuffering: true }, 'onBufferingChange', true],
  ['onAudioFocusChanged', { hasAudioFocus: false }, 'onFocusChange', false],
  ['onAudioBecomingNoisy', undefined, 'onHeadphonesUnplugged', undefined],
])('%s with %j calls %s', (libraryEvent, payload, eventName, expectedValue) => {
  const listener = jest.fn();
  renderPlayer({ [eventName]: listener }).video.props[libraryEvent](payload);
  expect(listener).toHaveBeenCalledWith(expectedValue);
});
