import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { QURAN_FONT_FAMILIES, type QuranFontId } from '../../features/quran/quranFonts';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { DirectionView } from './DirectionView';

type Props = Omit<TextProps, 'style'> & {
  /** Must be the font whose text `children` holds. */
  fontId: QuranFontId;
  fontSize: number;
  color?: ColorName;
  isCentered?: boolean;
};

/** In em. Leaves room for the marks above and below the letters, which are highest in Amiri. */
const LINE_HEIGHTS: Record<QuranFontId, number> = { hafs: 2.1, hafsBold: 2.1, simple: 2.4 };
/** In em: how far marks reach beyond the lines. A phone clips glyphs to the Text's box. */
const INK_OVERHANG = 0.4;

/** A right-to-left paragraph of the Quran. Nest a Text only around whole words, or letters unjoin. */
export function QuranText(props: Props): ReactElement {
  const { fontId, fontSize, color = 'text', isCentered, ...textProps } = props;
  const { colors } = useTheme();
  const overhang = fontSize * INK_OVERHANG;
  return (
    <DirectionView direction="rtl">
      <Text
        {...textProps}
        allowFontScaling={false}
        style={{
          color: colors[color],
          fontFamily: QURAN_FONT_FAMILIES[fontId],
          fontSize,
          lineHeight: fontSize * LINE_HEIGHTS[fontId],
          writingDirection: 'rtl',
          textAlign: isCentered ? 'center' : undefined,
          padding: overhang,
          margin: -overhang,
        }}
      />
    </DirectionView>
  );
}
