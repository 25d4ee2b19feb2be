import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import { PROGRESS_INTERVAL_MS, type AudioPlayerProps } from '../audioPlayer';

/** An invisible react-native-video view that plays on in the background. */
export function AudioPlayer({ ref, rate, ...events }: AudioPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const [instanceKey, setInstanceKey] = useState(0);

  useImperativeHandle(ref, () => ({
    load: ({ uri, startPositionMs, title, artist }) =>
      videoRef.current?.setSource({
        uri,
        startPosition: startPositionMs,
        // The notification of Android 12 and earlier has `description` as its second line.
        metadata: { title, artist, description: artist },
      }),
    play: () => videoRef.current?.resume(),
    pause: () => videoRef.current?.pause(),
    seek: positionMs => videoRef.current?.seek(positionMs / 1000),
    unload: () => {
      videoRef.current?.pause();
      // iOS registers lock-screen controls only for a new player, so clearing the source would lose them.
      setInstanceKey(key => key + 1);
    },
  }));

  return (
    <Video
      key={instanceKey}
      ref={videoRef}
      rate={rate}
      playInBackground
      playWhenInactive
      showNotificationControls
      ignoreSilentSwitch="ignore"
      allowsExternalPlayback={false}
      preventsDisplaySleepDuringVideoPlayback={false}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={({ currentTime }) => events.onProgress(Math.round(currentTime * 1000))}
      onPlaybackStateChanged={({ isPlaying }) => events.onPlayingChange(isPlaying)}
      onBuffer={({ isBuffering }) => events.onBufferingChange(isBuffering)}
      onAudioFocusChanged={({ hasAudioFocus }) => events.onFocusChange(hasAudioFocus)}
      onAudioBecomingNoisy={events.onHeadphonesUnplugged}
      onEnd={events.onEnd}
      onError={events.onError}
      style={styles.invisible}
    />
  );
}

const styles = StyleSheet.create({
  invisible: { position: 'absolute', width: 0, height: 0 },
});
