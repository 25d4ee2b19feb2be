import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { getSurahName } from '../../features/quran/surahs';
import type { ColorName } from '../../theme/colors';
import { ARABIC_FONT } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

type Props = {
  surah: number;
  fontSize: number;
  color: ColorName;
  /** Prefixes the word "surah", as the heading in a mushaf does. */
  isHeading?: boolean;
};

const SURAH_WORD = 'سورة';

export function ArabicSurahName({ surah, fontSize, color, isHeading }: Props): ReactElement {
  const { colors } = useTheme();
  const name = getSurahName(surah, 'ar');
  return (
    <Text
      allowFontScaling={false}
      accessibilityLanguage="ar"
      style={[styles.name, { color: colors[color], fontSize, lineHeight: fontSize * 1.8 }]}
    >
      {isHeading ? `${SURAH_WORD} ${name}` : name}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: ARABIC_FONT.bold, textAlign: 'center', paddingHorizontal: 4 },
});
