import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { LabelledField } from '../../../components/molecules/LabelledField';
import { ListSection } from '../../../components/molecules/ListSection';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { Stepper } from '../../../components/molecules/Stepper';
import { Sheet, type SheetProps } from '../../../components/organisms/Sheet';
import type { ReaderMode } from '../../../features/reader/position';
import { ZOOM } from '../../../features/reader/readerSettings';
import { useOptimisticInput } from '../../../hooks/useOptimisticInput';
import { useReaderSettingsStore } from '../../../store/readerSettingsStore';
import { TextSettings } from './TextSettings';
import { ThemePicker } from './ThemePicker';
import { TranslationRow } from './TranslationRow';

type Props = Omit<SheetProps, 'title'> & {
  mode: ReaderMode;
  onModeChange: (mode: ReaderMode) => void;
};

function MushafSettings(): ReactElement {
  const { t } = useTranslation(['quran', 'common']);
  const zoom = useReaderSettingsStore(settings => settings.zoom);
  return (
    <>
      <Stepper
        {...ZOOM}
        label={t('zoom')}
        value={zoom}
        valueText={t('common:percent', { percent: zoom * 100 })}
        onChange={nextZoom => useReaderSettingsStore.setState({ zoom: nextZoom })}
      />
      <ListSection>
        <TranslationRow />
      </ListSection>
      <AppText variant="caption" color="textMuted">
        {t('mushafHint')}
      </AppText>
    </>
  );
}

/** Each change applies at once. */
export function ReaderSettingsSheet({ mode, onModeChange, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation('quran');
  const [chosenMode, chooseMode] = useOptimisticInput(mode, onModeChange);
  return (
    <Sheet {...sheetProps} title={t('settings')}>
      <SegmentedControl
        label={t('mode')}
        options={[
          { value: 'text', label: t('textMode') },
          { value: 'mushaf', label: t('mushafMode') },
        ]}
        value={chosenMode}
        onChange={chooseMode}
      />
      {mode === 'text' ? <TextSettings /> : <MushafSettings />}
      <LabelledField label={t('paper')}>
        <ThemePicker />
      </LabelledField>
    </Sheet>
  );
}
