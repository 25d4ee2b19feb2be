import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '../../components/atoms/Column';
import { IconButton } from '../../components/atoms/IconButton';
import { RadioMark } from '../../components/atoms/RadioMark';
import { Row } from '../../components/atoms/Row';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { ADHAN_RECORDINGS } from '../../features/alerts/adhanRecordings';
import { ALERT_MODES, type AlertMode, type AlertName } from '../../features/alerts/alertSettings';
import { getAdhanPrayer } from '../../features/alerts/alertSignal';
import { useServices } from '../../hooks/useServices';
import { useSoundPreview } from './useSoundPreview';

type Props = { prayer: AlertName; value: AlertMode; onChange: (mode: AlertMode) => void };

/** Adhan, notification or alarm, each with a button that plays it. */
export function SoundChoice({ prayer, value, onChange }: Props): ReactElement {
  const { t } = useTranslation(['alerts', 'prayer']);
  const { platform } = useServices().alerts;
  const { playingMode, togglePreview } = useSoundPreview(prayer);
  const adhanPrayer = getAdhanPrayer(prayer);
  const { maqam, matchesMaqam } = ADHAN_RECORDINGS[adhanPrayer];
  const subtitles: Record<AlertMode, string> = {
    adhan: matchesMaqam
      ? t('adhanInMaqam', { maqam: t(maqam) })
      : t('adhanOf', { prayer: t(`prayer:${adhanPrayer}`) }),
    notification: t('notificationHint'),
    alarm: t(`${platform}AlarmHint`),
  };
  return (
    <View role="radiogroup" aria-label={t('sound')}>
      <ListSection title={t('sound')}>
        {ALERT_MODES.map(mode => {
          const isPlaying = mode === playingMode;
          return (
            <Row key={mode}>
              <Column isFlexible>
                <ListRow
                  role="radio"
                  aria-checked={mode === value}
                  leading={<RadioMark isChecked={mode === value} />}
                  title={t(mode)}
                  subtitle={subtitles[mode]}
                  trailing={null}
                  onPress={() => onChange(mode)}
                />
              </Column>
              <IconButton
                icon={isPlaying ? Pause : Play}
                fill={isPlaying ? 'accentFill' : 'background'}
                color={isPlaying ? 'onAccentFill' : 'brand'}
                label={`${t(isPlaying ? 'stop' : 'listen')}: ${t(mode)}`}
                onPress={() => togglePreview(mode)}
              />
            </Row>
          );
        })}
      </ListSection>
    </View>
  );
}
