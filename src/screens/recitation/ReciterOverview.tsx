import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Banner } from '../../components/molecules/Banner';
import { HeroCard } from '../../components/molecules/HeroCard';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import { SURAH_COUNT, SURAH_NUMBERS } from '../../features/quran/verses';
import type { ReciterId } from '../../features/recitation/reciters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDownloadSummary } from '../../hooks/useDownloads';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecitation } from '../../hooks/useRecitation';
import { useRecitationText } from '../../hooks/useRecitationText';
import { useSurahSizes } from '../../hooks/useSurahSizes';

/** A reciter's totals, the bulk actions, and the notices that concern all surahs. */
export function ReciterOverview({ reciterId }: { reciterId: ReciterId }): ReactElement {
  const { t } = useTranslation(['recitation', 'common']);
  const { formatSize } = useRecitationText();
  const { downloadQueue } = useRecitation();
  const isOnline = useIsOnline();
  const confirmation = useDisclosure();
  const sizes = useSurahSizes(reciterId);
  const { doneSurahs, pendingSurahs, failedSurahs, storedBytes } = useDownloadSummary(reciterId);
  const missingSurahs = SURAH_NUMBERS.filter(surah => !doneSurahs.includes(surah));
  const missingBytes = missingSurahs.reduce(
    (total, surah) => total + (sizes.data?.[surah] ?? 0),
    0,
  );

  function downloadAll(): void {
    downloadQueue.enqueue(reciterId, missingSurahs);
    confirmation.close();
  }

  return (
    <Column gap="sm">
      <HeroCard>
        <Column gap="xxs">
          <AppText variant="label" color="heroAccent">
            {t('onThisPhone')}
          </AppText>
          <AppText variant="headline" color="onHero">
            {t('surahsOfCount', { doneCount: doneSurahs.length, surahCount: SURAH_COUNT })}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {sizes.data
              ? t('sizeOfTotal', {
                  size: formatSize(storedBytes),
                  total: formatSize(storedBytes + missingBytes),
                })
              : formatSize(storedBytes)}
          </AppText>
        </Column>
        <ProgressBar
          fraction={doneSurahs.length / SURAH_COUNT}
          color="heroAccent"
          trackColor="heroOverlay"
        />
        {pendingSurahs.length > 0 && (
          <Button
            variant="onHero"
            icon={X}
            label={t('cancelPending', { surahCount: pendingSurahs.length })}
            onPress={() => void downloadQueue.remove(reciterId, pendingSurahs)}
          />
        )}
        {missingSurahs.length > pendingSurahs.length + failedSurahs.length && (
          <Button
            variant="accent"
            icon={CloudDownload}
            label={t('downloadAll')}
            onPress={confirmation.open}
          />
        )}
      </HeroCard>
      {!isOnline && <Banner icon={WifiOff} message={t('offlineNotice')} />}
      {isOnline && sizes.isError && (
        <Banner
          message={t('sizesUnavailable')}
          action={{ label: t('common:retry'), onPress: () => void sizes.refetch() }}
        />
      )}
      {failedSurahs.length > 0 && (
        <Banner
          tone="error"
          message={t('failedCount', { surahCount: failedSurahs.length })}
          action={{
            label: t('retryFailed'),
            onPress: () => downloadQueue.enqueue(reciterId, failedSurahs),
          }}
        />
      )}
      <ConfirmSheet
        title={t('downloadAllTitle')}
        message={
          sizes.data
            ? t('downloadAllMessage', { size: formatSize(missingBytes) })
            : t('downloadAllMessageWithoutSize')
        }
        actions={[{ label: t('downloadAll'), icon: CloudDownload, onPress: downloadAll }]}
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
      />
    </Column>
  );
}
