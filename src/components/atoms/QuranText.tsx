import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { MUSHAF_INK_OVERHANG } from '../../features/quran/mushafLayout';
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

/** In em. Leaves room for the marks above and below the letters. */
const LINE_HEIGHT = 2.1;

/** A right-to-left paragraph of the Quran. Nest a Text only around whole words, or letters unjoin. */
export function QuranText(props: Props): ReactElement {
  const { fontId, fontSize, color = 'text', isCentered, ...textProps } = props;
  const { colors } = useTheme();
  const overhang = fontSize * MUSHAF_INK_OVERHANG;
  return (
    <DirectionView direction="rtl">
      <Text
        {...textProps}
        allowFontScaling={false}
        style={{
          color: colors[color],
          fontFamily: QURAN_FONT_FAMILIES[fontId],
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT,
          writingDirection: 'rtl',
          textAlign: isCentered ? 'center' : undefined,
          // Android clips glyphs to the Text's box, so the box is wider than the lines.
          paddingHorizontal: overhang,
          marginHorizontal: -overhang,
        }}
      />
    </DirectionView>
  );
}
