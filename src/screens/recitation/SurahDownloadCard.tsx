import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/atoms/Card';
import { IconButton } from '../../components/atoms/IconButton';
import { NumberBadge } from '../../components/atoms/NumberBadge';
import { DownloadRow } from '../../components/organisms/DownloadRow';
import { getSurahName } from '../../features/quran/surahs';
import type { DownloadKey } from '../../features/recitation/downloads';
import { useDownload } from '../../hooks/useDownloads';
import { useStartPlayback } from '../../hooks/useStartPlayback';
import { useRecitationStore } from '../../store/recitationStore';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

type Props = DownloadKey & { remoteBytes?: number; onDelete: () => void };

/** A stored surah is raised, and has a play button instead of its number. */
export function SurahDownloadCard(props: Props): ReactElement {
  const { reciterId, surah } = props;
  const { t } = useTranslation('recitation');
  const startPlayback = useStartPlayback();
  const name = getSurahName(surah, useTheme().language);
  const isStored = useDownload(props)?.status === 'done';

  function playSurah(): void {
    useRecitationStore.setState({ reciterId });
    startPlayback({ first: { surah, verse: 1 } });
  }

  const playButton = (
    <IconButton
      icon={Play}
      fill="brandFill"
      color="onBrandFill"
      label={t('playSurah', { name })}
      onPress={playSurah}
    />
  );
  return (
    <Card fill={isStored ? 'card' : 'section'} style={styles.card}>
      <DownloadRow
        {...props}
        title={name}
        leading={isStored ? playButton : <NumberBadge number={surah} fill="background" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
});
