import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection } from '../../components/molecules/ListSection';
import { Stepper } from '../../components/molecules/Stepper';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { Sheet, type SheetProps } from '../../components/organisms/Sheet';
import { JAWSHAN_FONT_SIZE, useJawshanDisplayStore } from '../../store/jawshanStore';
import { useTheme } from '../../theme/useTheme';
import { useJawshanFontSize } from './useJawshanFontSize';

export function DisplaySheet(props: Omit<SheetProps, 'title'>): ReactElement {
  const { t } = useTranslation('jawshan');
  const { language } = useTheme();
  const display = useJawshanDisplayStore();
  const { setState } = useJawshanDisplayStore;

  return (
    <Sheet {...props} title={t('textSettings')}>
      <ListSection>
        <Stepper
          {...JAWSHAN_FONT_SIZE}
          label={t('textSize')}
          value={useJawshanFontSize()}
          onChange={fontSize => setState({ fontSize })}
        />
        {language !== 'ar' && (
          <>
            <SwitchRow
              title={t('transliteration')}
              isOn={display.isTransliterationShown}
              onChange={isTransliterationShown => setState({ isTransliterationShown })}
            />
            <SwitchRow
              title={t('translation')}
              isOn={display.isTranslationShown}
              onChange={isTranslationShown => setState({ isTranslationShown })}
            />
          </>
        )}
      </ListSection>
    </Sheet>
  );
}
