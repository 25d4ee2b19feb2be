import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { QuranText } from '../../../components/atoms/QuranText';
import { LabelledField } from '../../../components/molecules/LabelledField';
import { ListSection } from '../../../components/molecules/ListSection';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { Stepper } from '../../../components/molecules/Stepper';
import { SwitchRow } from '../../../components/molecules/SwitchRow';
import { QURAN_FONT_IDS } from '../../../features/quran/quranFonts';
import { FONT_SIZE } from '../../../features/reader/readerSettings';
import { useQuotation } from '../../../hooks/useQuotation';
import { useQuranFontSize } from '../../../hooks/useQuranFontSize';
import { useTranslationChoice } from '../../../hooks/useTranslationChoice';
import { useReaderSettingsStore } from '../../../store/readerSettingsStore';
import { TranslationRow } from './TranslationRow';

const SAMPLE_VERSE = { surah: 1, firstVerse: 3, lastVerse: 3 };
const { setState: changeSettings } = useReaderSettingsStore;

/** The sheet hides the text, so this shows the font and size. Its height stays the same. */
function FontSample({ fontSize }: { fontSize: number }): ReactElement {
  const sample = useQuotation(SAMPLE_VERSE).data;
  return (
    <Card style={styles.sample}>
      {sample && (
        <QuranText fontId={sample.fontId} fontSize={fontSize} isCentered>
          {sample.verses[0]?.text}
        </QuranText>
      )}
    </Card>
  );
}

export function TextSettings(): ReactElement {
  const { t } = useTranslation('quran');
  const settings = useReaderSettingsStore();
  const fontSize = useQuranFontSize();
  const translation = useTranslationChoice();
  return (
    <>
      <FontSample fontSize={fontSize} />
      <Stepper
        {...FONT_SIZE}
        label={t('textSize')}
        value={fontSize}
        onChange={chosenSize => changeSettings({ fontSize: chosenSize })}
      />
      <LabelledField label={t('font')}>
        <SegmentedControl
          label={t('font')}
          options={QURAN_FONT_IDS.map(fontId => ({ value: fontId, label: t(`${fontId}Font`) }))}
          value={settings.fontId}
          onChange={fontId => changeSettings({ fontId })}
        />
      </LabelledField>
      <LabelledField label={t('layout')}>
        <SegmentedControl
          label={t('layout')}
          options={[
            { value: 'cards', label: t('cardsLayout') },
            { value: 'flowing', label: t('flowingLayout') },
          ]}
          value={settings.layout}
          onChange={layout => changeSettings({ layout })}
        />
      </LabelledField>
      <ListSection>
        <TranslationRow />
        {settings.layout === 'cards' && (
          <>
            <SwitchRow
              title={t('showTranslation')}
              isOn={translation.isShown}
              onChange={showTranslation => changeSettings({ showTranslation })}
            />
            <SwitchRow
              title={t('showTransliteration')}
              isOn={settings.showTransliteration}
              onChange={showTransliteration => changeSettings({ showTransliteration })}
            />
            <SwitchRow
              title={t('showCommentary')}
              isOn={settings.showCommentary}
              onChange={showCommentary => changeSettings({ showCommentary })}
            />
          </>
        )}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  sample: { height: 88, justifyContent: 'center', paddingVertical: 0 },
});
