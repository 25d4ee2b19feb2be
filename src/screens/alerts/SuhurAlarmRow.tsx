import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../../components/molecules/Stepper';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { SUHUR_OFFSET_MINUTES } from '../../features/alerts/alertSettings';
import { useServices } from '../../hooks/useServices';
import { useAlertSettingsStore } from '../../store/alertStore';
import { usePermittedAction } from './usePermittedAction';

/** Rows for a ListSection: the suhur alarm's switch and, while it is on, its minutes. */
export function SuhurAlarmRow(): ReactElement {
  const { t } = useTranslation('alerts');
  const { platform } = useServices().alerts;
  const suhur = useAlertSettingsStore(state => state.suhur);
  const requestPermission = usePermittedAction();
  return (
    <>
      <SwitchRow
        icon={AlarmClock}
        title={t('suhurAlarm')}
        subtitle={t(`${platform}SuhurHint`)}
        isOn={suhur.isEnabled}
        onChange={isEnabled => {
          useAlertSettingsStore.setState({ suhur: { ...suhur, isEnabled } });
          if (isEnabled) requestPermission();
        }}
      />
      {suhur.isEnabled && (
        <Stepper
          {...SUHUR_OFFSET_MINUTES}
          label={t('suhurOffset')}
          value={suhur.minutesBefore}
          onChange={minutesBefore =>
            useAlertSettingsStore.setState({ suhur: { ...suhur, minutesBefore } })
          }
        />
      )}
    </>
  );
}
