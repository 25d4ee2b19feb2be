import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSurahName } from '../features/quran/surahs';
import { findDownload } from '../features/recitation/downloads';
import { RecitationContext, type Recitation } from '../hooks/useRecitation';
import { useServices } from '../hooks/useServices';
import type { AudioPlayerHandle } from '../services/audioPlayer';
import { createDownloadQueue } from '../services/downloadQueue';
import { createPlaybackController } from '../services/playbackController';
import { loadTrack } from '../services/recitationTrack';
import { useDownloadStore } from '../store/downloadStore';
import { setHighlight } from '../store/highlightStore';
import { useRecitationStore } from '../store/recitationStore';
import { useSettingsStore } from '../store/settingsStore';

/** Mounts the one audio player and runs the download queue. Both stop when it unmounts, at sign-out. */
export function RecitationProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { AudioPlayer } = services.components;
  const { i18n } = useTranslation();
  const rate = useRecitationStore(state => state.rate);
  const playerRef = useRef<AudioPlayerHandle>(null);
  const [recitation] = useState<Recitation>(() => ({
    playback: createPlaybackController({
      clock: services.clock,
      network: services.network,
      getPlayer: () => playerRef.current,
      getReciterId: () => useRecitationStore.getState().reciterId,
      isDownloaded: (reciterId, surah) =>
        findDownload(useDownloadStore.getState().downloads, { reciterId, surah })?.status ===
        'done',
      loadTrack: (reciterId, surah) => loadTrack(services, reciterId, surah),
      describeTrack: ({ reciterId, surah }) => ({
        title: getSurahName(
          surah,
          useSettingsStore.getState().language ?? services.locale.getPreferredLanguage(),
        ),
        artist: i18n.t(`recitation:${reciterId}`),
      }),
    }),
    downloadQueue: createDownloadQueue({ ...services, store: useDownloadStore }),
  }));
  const { playback, downloadQueue } = recitation;

  useEffect(() => downloadQueue.start(), [downloadQueue]);
  useEffect(() => {
    const unsubscribe = playback.store.subscribe(({ verse, words }, previous) => {
      if (verse !== previous.verse || words !== previous.words) {
        setHighlight(verse && { ...verse, words });
      }
    });
    return () => {
      playback.stop();
      unsubscribe();
    };
  }, [playback]);

  return (
    <RecitationContext value={recitation}>
      {children}
      <AudioPlayer ref={playerRef} rate={rate} {...playback.playerEvents} />
    </RecitationContext>
  );
}
