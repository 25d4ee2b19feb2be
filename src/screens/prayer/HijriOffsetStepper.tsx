import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { ListSection } from '../../components/molecules/ListSection';
import { Stepper } from '../../components/molecules/Stepper';
import { MAX_HIJRI_OFFSET } from '../../features/hijri/hijriDate';
import { useHijriDate } from '../../hooks/useHijriDate';
import { useLocationToday } from '../../hooks/useLocationToday';
import { updatePrayerSettings, usePrayerStore } from '../../store/prayerStore';
import { formatSignedNumber } from './formatSignedNumber';

export function HijriOffsetStepper(): ReactElement {
  const { t } = useTranslation('prayer');
  const hijriOffset = usePrayerStore(state => state.settings.hijriOffset);
  const hijriDate = useHijriDate(useLocationToday());
  return (
    <Column gap="xs">
      <ListSection title={t('hijriCalendar')}>
        <Stepper
          label={hijriDate}
          value={hijriOffset}
          valueText={formatSignedNumber(hijriOffset)}
          min={-MAX_HIJRI_OFFSET}
          max={MAX_HIJRI_OFFSET}
          onChange={offset => updatePrayerSettings({ hijriOffset: offset })}
        />
      </ListSection>
      <AppText variant="caption" color="textMuted">
        {t('hijriOffsetHint')}
      </AppText>
    </Column>
  );
}
