import { useNavigation, useRoute } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSurahName } from '../../../features/quran/surahs';
import { formatVerseKey, type VerseKey } from '../../../features/quran/verses';
import { isPartParams } from '../../../features/reader/partReading';
import { usePlaybackState, useRecitation } from '../../../hooks/useRecitation';
import { useRecitationStore } from '../../../store/recitationStore';
import { spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/useTheme';
import { AppText } from '../../atoms/AppText';
import { IconBadge } from '../../atoms/IconBadge';
import { Row } from '../../atoms/Row';
import { Banner } from '../../molecules/Banner';
import { ButtonRow } from '../../molecules/ButtonRow';
import { HeroCard } from '../../molecules/HeroCard';
import { ListSection } from '../../molecules/ListSection';
import { DownloadRow } from '../DownloadRow';
import { Sheet } from '../Sheet';
import { ReciterRow, SleepTimerRow, SpeedRow } from './PlayerChoices';
import { PlayPauseButton } from './PlayPauseButton';
import { RepeatOptions } from './RepeatOptions';
import { SeekBar } from './SeekBar';
import { SkipButton } from './SkipButton';

type Props = { verse: VerseKey; isOpen: boolean; onClose: () => void };

function TransportCard({ verse }: { verse: VerseKey }): ReactElement {
  const { t } = useTranslation('recitation');
  const selection = usePlaybackState(state => state.selection);
  return (
    <HeroCard>
      {selection && (
        <AppText variant="label" color="heroAccent" isCentered>
          {t('playsUntil', { verse: formatVerseKey(selection.last) })}
        </AppText>
      )}
      <SeekBar verse={verse} />
      <Row gap="lg" style={styles.controls}>
        <SkipButton step={-1} fill="heroOverlay" size={56} />
        <PlayPauseButton size={72} />
        <SkipButton step={1} fill="heroOverlay" size={56} />
      </Row>
    </HeroCard>
  );
}

function PlayerContent({ verse, onClose }: Omit<Props, 'isOpen'>): ReactElement {
  const { t } = useTranslation('recitation');
  const navigation = useNavigation();
  const { params } = useRoute();
  const { isLargeText } = useTheme();
  const { playback } = useRecitation();
  const reciterId = useRecitationStore(state => state.reciterId);
  const failure = usePlaybackState(state => state.failure);
  const remoteBytes = usePlaybackState(state => state.index?.bytes);

  function openReader(): void {
    onClose();
    // A part's reader keeps its parameters, or the user's own position would move into the part.
    if (isPartParams(params)) {
      navigation.navigate('Reader', { ...params, openingVerse: verse });
    } else {
      // An open reader restarts only for a new object, and `verse` keeps its identity during a pause.
      navigation.navigate('Reader', { ...verse }, { pop: true });
    }
  }

  return (
    <>
      {failure && <Banner tone="error" message={t(failure)} />}
      <TransportCard verse={verse} />
      <ButtonRow
        buttons={[
          { icon: BookOpen, label: t('showVerse'), onPress: openReader },
          { icon: Square, label: t('stop'), onPress: playback.stop },
        ]}
      />
      <RepeatOptions verse={verse} />
      <ListSection>
        <ReciterRow surah={verse.surah} />
        <SpeedRow />
        <SleepTimerRow />
        <View style={styles.download}>
          <DownloadRow
            reciterId={reciterId}
            surah={verse.surah}
            remoteBytes={remoteBytes}
            title={t('listenOffline')}
            leading={!isLargeText && <IconBadge icon={HardDriveDownload} fill="background" />}
          />
        </View>
      </ListSection>
    </>
  );
}

export function PlayerSheet({ verse, isOpen, onClose }: Props): ReactElement {
  const { language } = useTheme();
  return (
    <Sheet title={getSurahName(verse.surah, language)} isOpen={isOpen} onClose={onClose}>
      <PlayerContent verse={verse} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'center' },
  download: { paddingVertical: spacing.xs },
});
