import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { selectLineTexts, type JawshanLine } from '../../features/jawshan/jawshanText';
import { getTranslationScale, limitTranslationScale } from '../../features/text/fontSizeRange';
import { JAWSHAN_FONT_SIZE, useJawshanDisplayStore } from '../../store/jawshanStore';
import { spacing } from '../../theme/spacing';
import { ARABIC_FONT } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { useJawshanFontSize } from './useJawshanFontSize';

const TRANSLATION_FONT_SIZE = 16;

function getSizeStyle(fontSize: number, lineHeightRatio: number): TextStyle {
  return { fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };
}

type Props = { line: JawshanLine; isOnHero?: boolean };

/** One line in Arabic, transliteration and translation, at the reader's size. */
export function SectionLine({ line, isOnHero }: Props): ReactElement {
  const { language, fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const fontSize = useJawshanFontSize();
  const display = useJawshanDisplayStore();
  const { arabic, transliteration, translation } = selectLineTexts(line, language, display);
  const arabicSize = getSizeStyle(fontSize, 2);
  const translationScale = Math.max(getTranslationScale(fontSize, JAWSHAN_FONT_SIZE), fontScale);
  const translationSize = getSizeStyle(
    TRANSLATION_FONT_SIZE * limitTranslationScale(translationScale, width),
    1.5,
  );

  return (
    <Column accessible gap="xxs" style={styles.line}>
      {arabic !== null && (
        <AppText
          accessibilityLanguage="ar"
          color={isOnHero ? 'onHero' : 'brand'}
          isCentered
          style={[styles.arabic, arabicSize]}
        >
          {arabic}
        </AppText>
      )}
      {transliteration !== null && (
        <AppText
          variant="bodyStrong"
          color={isOnHero ? 'heroAccent' : 'accent'}
          isCentered
          style={[styles.leftToRight, translationSize]}
        >
          {transliteration}
        </AppText>
      )}
      {translation !== null && (
        <AppText
          color={isOnHero ? 'onHeroMuted' : 'text'}
          isCentered
          style={[styles.leftToRight, translationSize]}
        >
          {translation}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: spacing.xs },
  arabic: { fontFamily: ARABIC_FONT.regular, writingDirection: 'rtl' },
  leftToRight: { writingDirection: 'ltr' },
});
