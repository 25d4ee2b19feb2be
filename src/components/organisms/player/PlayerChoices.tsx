import Gauge from 'lucide-react-native/icons/gauge';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PLAYBACK_RATES, SLEEP_TIMER_MINUTES } from '../../../features/recitation/playbackPlan';
import { RECITER_IDS } from '../../../features/recitation/reciters';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { usePlaybackState, useRecitation } from '../../../hooks/useRecitation';
import { useRecitationText } from '../../../hooks/useRecitationText';
import { useServices } from '../../../hooks/useServices';
import { useDownloadStore } from '../../../store/downloadStore';
import { useRecitationStore } from '../../../store/recitationStore';
import { ListRow } from '../../molecules/ListRow';
import { ChoiceRow } from '../ChoiceRow';
import { ChoiceSheet } from '../ChoiceSheet';

const MINUTE_MS = 60_000;

/** Marks the reciters whose recording of `surah` is on the phone. */
export function ReciterRow({ surah }: { surah: number }): ReactElement {
  const { t } = useTranslation('recitation');
  const { getReciterName } = useRecitationText();
  const { playback } = useRecitation();
  const chosenId = useRecitationStore(state => state.reciterId);
  const storedIds = useDownloadStore(state => state.downloads)
    .filter(download => download.surah === surah && download.status === 'done')
    .map(download => download.reciterId);
  return (
    <ChoiceRow
      icon={AudioLines}
      title={t('reciter')}
      options={RECITER_IDS.map(value => ({
        value,
        title: getReciterName(value),
        subtitle: storedIds.includes(value) ? t('surahIsStored') : undefined,
      }))}
      value={chosenId}
      onChange={reciterId => {
        if (reciterId === chosenId) return;
        useRecitationStore.setState({ reciterId });
        playback.reload();
      }}
    />
  );
}

export function SpeedRow(): ReactElement {
  const { t } = useTranslation('recitation');
  const { formatRate } = useRecitationText();
  return (
    <ChoiceRow
      icon={Gauge}
      title={t('speed')}
      options={PLAYBACK_RATES.map(value => ({
        value,
        title: value === 1 ? t('normalSpeed') : formatRate(value),
      }))}
      value={useRecitationStore(state => state.rate)}
      onChange={rate => useRecitationStore.setState({ rate })}
    />
  );
}

export function SleepTimerRow(): ReactElement {
  const { t } = useTranslation('recitation');
  const { clock } = useServices();
  const { playback } = useRecitation();
  const sheet = useDisclosure();
  const choice = usePlaybackState(({ sleepTimer }) =>
    sleepTimer === 'endOfSurah' ? sleepTimer : (sleepTimer?.minutes ?? 'off'),
  );
  const status = usePlaybackState(({ sleepTimer }) => {
    if (sleepTimer === null || sleepTimer === 'endOfSurah') return t(sleepTimer ?? 'off');
    const count = Math.max(Math.ceil((sleepTimer.deadline - clock.now()) / MINUTE_MS), 1);
    return t('minutesLeft', { count });
  });

  function setTimer(value: typeof choice): void {
    if (typeof value === 'number') {
      playback.setSleepTimer({ minutes: value, deadline: clock.now() + value * MINUTE_MS });
    } else {
      playback.setSleepTimer(value === 'off' ? null : value);
    }
  }

  return (
    <>
      <ListRow icon={Moon} title={t('sleepTimer')} subtitle={status} onPress={sheet.open} />
      <ChoiceSheet<typeof choice>
        title={t('sleepTimer')}
        options={[
          { value: 'off', title: t('off') },
          ...SLEEP_TIMER_MINUTES.map(count => ({ value: count, title: t('minutes', { count }) })),
          { value: 'endOfSurah', title: t('endOfSurah') },
        ]}
        value={choice}
        onChange={setTimer}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
