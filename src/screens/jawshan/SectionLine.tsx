import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { selectLineTexts, type JawshanLine } from '../../features/jawshan/jawshanText';
import { JAWSHAN_FONT_SIZE, useJawshanDisplayStore } from '../../store/jawshanStore';
import { spacing } from '../../theme/spacing';
import { ARABIC_FONT } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const TRANSLATION_FONT_SIZE = 16;
/** The system text size and the reader's own multiply, up to these sizes in points. */
const MAX_ARABIC_SIZE = 52;
const MAX_TRANSLATION_SIZE = 32;

function getSizeStyle(fontSize: number, lineHeightRatio: number): TextStyle {
  return { fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };
}

type Props = { line: JawshanLine; isOnHero?: boolean };

/** One line in Arabic, transliteration and translation, at the reader's size. */
export function SectionLine({ line, isOnHero }: Props): ReactElement {
  const { language, fontScale } = useTheme();
  const { fontSize, ...visibility } = useJawshanDisplayStore();
  const { arabic, transliteration, translation } = selectLineTexts(line, language, visibility);
  const scale = (fontSize / JAWSHAN_FONT_SIZE.default) * fontScale;
  const arabicSize = getSizeStyle(Math.min(fontSize * fontScale, MAX_ARABIC_SIZE), 2);
  const translationSize = getSizeStyle(
    Math.min(Math.max(TRANSLATION_FONT_SIZE * scale, 14), MAX_TRANSLATION_SIZE),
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
