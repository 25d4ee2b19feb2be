import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { IconBadge } from '../../components/atoms/IconBadge';
import { HeroCard } from '../../components/molecules/HeroCard';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { MiniPlayer } from '../../components/organisms/MiniPlayer';
import { Screen } from '../../components/organisms/Screen';
import { SURAH_COUNT } from '../../features/quran/verses';
import { sumBytes } from '../../features/recitation/downloads';
import { RECITER_IDS, type ReciterId } from '../../features/recitation/reciters';
import { useDownloadSummary } from '../../hooks/useDownloads';
import { useRecitationText } from '../../hooks/useRecitationText';
import { useDownloadStore } from '../../store/downloadStore';
import { useTheme } from '../../theme/useTheme';

function ReciterSummaryRow({ reciterId }: { reciterId: ReciterId }): ReactElement {
  const { t } = useTranslation('recitation');
  const { getReciterName, formatSize } = useRecitationText();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { doneSurahs, pendingSurahs, failedSurahs, storedBytes } = useDownloadSummary(reciterId);
  const hasDownloads = doneSurahs.length > 0;
  const countText = t('surahsOfCount', { doneCount: doneSurahs.length, surahCount: SURAH_COUNT });
  const lines = [
    hasDownloads && `${countText} · ${formatSize(storedBytes)}`,
    pendingSurahs.length > 0 && t('pendingCount', { surahCount: pendingSurahs.length }),
    failedSurahs.length > 0 && t('failedCount', { surahCount: failedSurahs.length }),
  ].filter(Boolean);
  return (
    <ListRow
      leading={
        !isLargeText && (
          <IconBadge
            icon={AudioLines}
            fill={hasDownloads ? 'brandFill' : 'background'}
            color={hasDownloads ? 'onBrandFill' : 'brand'}
          />
        )
      }
      title={getReciterName(reciterId)}
      subtitle={lines.join('\n') || t('notDownloaded')}
      onPress={() => navigation.navigate('ReciterDownloads', { reciterId })}
    />
  );
}

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation('recitation');
  const { formatSize } = useRecitationText();
  const bytes = useDownloadStore(state => sumBytes(state.downloads));
  return (
    <Screen header={{ title: t('downloads') }} footer={<MiniPlayer />}>
      <HeroCard>
        <Column gap="xxs">
          <AppText variant="label" color="heroAccent">
            {t('onThisPhone')}
          </AppText>
          <AppText variant={bytes > 0 ? 'figure' : 'title'} color="onHero">
            {bytes > 0 ? formatSize(bytes) : t('noDownloads')}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {t('downloadsIntroduction')}
          </AppText>
        </Column>
      </HeroCard>
      <ListSection title={t('reciters')}>
        {RECITER_IDS.map(reciterId => (
          <ReciterSummaryRow key={reciterId} reciterId={reciterId} />
        ))}
      </ListSection>
    </Screen>
  );
}
