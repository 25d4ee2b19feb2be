import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/organisms/Screen';
import { usePrayerStore } from '../../store/prayerStore';
import { AdjustmentSection } from './AdjustmentSection';
import { HijriOffsetStepper } from './HijriOffsetStepper';
import { MethodSection } from './MethodSection';

export function PrayerSettingsScreen(): ReactElement {
  const { t } = useTranslation('prayer');
  const { location, settings } = usePrayerStore();
  return (
    <Screen header={{ title: t('settingsTitle'), subtitle: location?.name }}>
      {location && (
        <>
          <MethodSection location={location} settings={settings} />
          <AdjustmentSection location={location} settings={settings} />
        </>
      )}
      <HijriOffsetStepper />
    </Screen>
  );
}
