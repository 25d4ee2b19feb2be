import type { Ref } from 'react';

/** The period of `onProgress`, which bounds the delay of the highlight and of a repeat. */
export const PROGRESS_INTERVAL_MS = 50;

export type AudioSource = {
  /** A URL, or an absolute path from `MediaStore.localPath`. */
  uri: string;
  startPositionMs: number;
  /** Shown on the lock screen. */
  title: string;
  artist: string;
};

/** Commands instead of props, because Android applies no prop update in the background. */
export type AudioPlayerHandle = {
  load: (source: AudioSource) => void;
  play: () => void;
  pause: () => void;
  seek: (positionMs: number) => void;
  /** Releases the source and removes the lock-screen controls. */
  unload: () => void;
};

export type AudioPlayerEvents = {
  onProgress: (positionMs: number) => void;
  /** Also reports changes from the lock screen, and the brief stop of a seek or an empty buffer. */
  onPlayingChange: (isPlaying: boolean) => void;
  onBufferingChange: (isBuffering: boolean) => void;
  /** A call or another app took the audio output, or returned it. */
  onFocusChange: (hasFocus: boolean) => void;
  onHeadphonesUnplugged: () => void;
  onEnd: () => void;
  onError: (error: unknown) => void;
};

export type AudioPlayerProps = AudioPlayerEvents & { ref: Ref<AudioPlayerHandle>; rate: number };
