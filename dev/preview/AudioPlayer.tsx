import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import {
  PROGRESS_INTERVAL_MS,
  type AudioPlayerProps,
  type AudioSource,
} from '../../src/services/audioPlayer';
import { readMediaFile } from './mediaFiles';

async function resolveUrl(uri: string): Promise<string> {
  return uri.startsWith('/') ? URL.createObjectURL(await readMediaFile(uri)) : uri;
}

function clearSource(audio: HTMLAudioElement): void {
  URL.revokeObjectURL(audio.src);
  audio.removeAttribute('src');
  audio.load();
}

/** The phone's player, on an audio element. */
export function AudioPlayer({ ref, rate, ...events }: AudioPlayerProps): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null);
  const latestSource = useRef<AudioSource>(null);
  const { onProgress } = events;

  useImperativeHandle(ref, () => {
    const audio = audioRef.current as HTMLAudioElement;
    return {
      load: source => {
        latestSource.current = source;
        clearSource(audio);
        navigator.mediaSession.metadata = new MediaMetadata(source);
        resolveUrl(source.uri).then(url => {
          if (latestSource.current !== source) return;
          audio.src = url;
          audio.currentTime = source.startPositionMs / 1000;
        }, events.onError);
      },
      // A play that comes before the source is set takes effect through `autoplay`.
      play: () => {
        audio.autoplay = true;
        // The promise rejects when a pause interrupts it; real failures raise the error event.
        if (audio.src) audio.play().catch(() => undefined);
      },
      pause: () => {
        audio.autoplay = false;
        if (audio.src) audio.pause();
      },
      seek: positionMs => {
        audio.currentTime = positionMs / 1000;
      },
      unload: () => {
        latestSource.current = null;
        navigator.mediaSession.metadata = null;
        clearSource(audio);
      },
    };
  });

  useEffect(() => {
    const audio = audioRef.current as HTMLAudioElement;
    audio.defaultPlaybackRate = rate;
    audio.playbackRate = rate;
  }, [rate]);

  // The element's own timeupdate event fires only about four times a second.
  useEffect(() => {
    const audio = audioRef.current as HTMLAudioElement;
    const interval = setInterval(() => {
      if (!audio.paused) onProgress(Math.round(audio.currentTime * 1000));
    }, PROGRESS_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [onProgress]);

  return (
    <audio
      ref={audioRef}
      onPlay={() => events.onPlayingChange(true)}
      onPause={() => events.onPlayingChange(false)}
      onWaiting={() => events.onBufferingChange(true)}
      onPlaying={() => events.onBufferingChange(false)}
      onEnded={events.onEnd}
      onError={events.onError}
    />
  );
}
