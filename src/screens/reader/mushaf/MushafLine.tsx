import { Fragment, memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { ArabicSurahName } from '../../../components/atoms/ArabicSurahName';
import {
  MUSHAF_INK_OVERHANG,
  type Box,
  type PositionedLine,
} from '../../../features/quran/mushafLayout';
import { MUSHAF_FONT_FAMILY } from '../../../features/quran/mushafPage';
import { formatVerseKey } from '../../../features/quran/verses';
import { radius } from '../../../theme/radius';
import { useTheme } from '../../../theme/useTheme';
import type { VerseSelection } from '../verse/VerseSheet';

type GlyphsProps = { text: string; box: Box; fontSize: number; color: string; testID: string };

/** Centres `text` on `box`. Android clips glyphs to a Text's own box, so that is larger all round. */
function Glyphs({ text, box, fontSize, color, testID }: GlyphsProps): ReactElement {
  const overhang = fontSize * MUSHAF_INK_OVERHANG;
  return (
    <Text
      aria-hidden
      testID={testID}
      allowFontScaling={false}
      style={[
        styles.glyphs,
        {
          top: box.top - overhang / 2,
          right: box.right - overhang,
          width: box.width + 2 * overhang,
          lineHeight: box.height + overhang,
          fontSize,
          color,
        },
      ]}
    >
      {text}
    </Text>
  );
}

function SurahHeader(props: { surah: number; box: Box; fontSize: number }): ReactElement {
  const { surah, box, fontSize } = props;
  const { colors } = useTheme();
  const ornament = (
    <View style={[styles.diamond, { width: fontSize / 3, backgroundColor: colors.accent }]} />
  );
  const rule = <View style={[styles.rule, { backgroundColor: colors.accent }]} />;
  return (
    <View accessible role="heading" style={[styles.positioned, box]}>
      <View
        style={[
          styles.header,
          { gap: fontSize / 3, backgroundColor: colors.section, borderColor: colors.accent },
        ]}
      >
        {rule}
        {ornament}
        <ArabicSurahName surah={surah} fontSize={fontSize * 0.9} color="brand" isHeading />
        {ornament}
        {rule}
      </View>
    </View>
  );
}

type Props = { line: PositionedLine; onSelect: (selection: VerseSelection) => void };

/** Draws into its page's text block. The highlight is a separate layer, so no step renders a line. */
export const MushafLine = memo(function MushafLine({ line, onSelect }: Props): ReactElement {
  const { colors } = useTheme();
  if (line.type === 'surahHeader') return <SurahHeader {...line} />;
  if (line.type === 'basmala') {
    return (
      <>
        <Glyphs {...line} testID="basmala" color={colors.text} />
        <View accessible aria-label={line.text} style={[styles.positioned, line.box]} />
      </>
    );
  }
  return (
    <>
      {line.segments.map(({ surah, verse, words, box }) => (
        <Fragment key={formatVerseKey({ surah, verse })}>
          {words.map(word => (
            <Glyphs
              key={word.wordIndex ?? 'marker'}
              testID="mushaf-word"
              text={word.text}
              box={word.box}
              fontSize={line.fontSize}
              color={word.wordIndex === null ? colors.accent : colors.text}
            />
          ))}
          {/* The words' boxes overlap, so a separate target takes presses and screen readers. */}
          <Pressable
            testID={`mushaf-verse-${formatVerseKey({ surah, verse })}`}
            role="link"
            aria-label={words.map(word => word.text).join(' ')}
            accessibilityLanguage="ar"
            onPress={() => onSelect({ surah, verse, wordIndex: null })}
            style={({ pressed }) => [
              styles.positioned,
              styles.target,
              box,
              pressed && { backgroundColor: colors.accentTrack },
            ]}
          />
        </Fragment>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  glyphs: {
    position: 'absolute',
    pointerEvents: 'none',
    fontFamily: MUSHAF_FONT_FAMILY,
    textAlign: 'center',
    writingDirection: 'rtl',
  },
  target: { zIndex: 1, borderRadius: radius.sm },
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: 2,
    paddingHorizontal: '5%',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  rule: { flex: 1, height: 1, opacity: 0.4 },
  diamond: { aspectRatio: 1, transform: [{ rotate: '45deg' }] },
});
