import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MushafLayout } from '../../../features/quran/mushafLayout';
import { isOpeningPage } from '../../../features/quran/mushafPage';
import { getPageOfVerse, type VerseKey } from '../../../features/quran/verses';
import { findHighlightBoxes, type Highlight } from '../../../features/reader/highlight';
import { useHighlightStore } from '../../../store/highlightStore';
import { radius } from '../../../theme/radius';
import { HIGHLIGHT_COLORS } from '../../../theme/readerColors';
import { spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/useTheme';
import type { VerseSelection } from '../verse/VerseSheet';
import { MushafLine } from './MushafLine';

export type MushafSelectionProps = {
  selectedVerse: VerseKey | null;
  onSelect: (selection: VerseSelection) => void;
};

type LayoutProps = { layout: MushafLayout };

function HighlightBoxes(props: LayoutProps & { highlight: Highlight }): ReactElement[] {
  const { layout, highlight } = props;
  const fills = HIGHLIGHT_COLORS[useTheme().scheme];
  const backgroundColor = highlight.words ? fills.word : fills.verse;
  return findHighlightBoxes(layout, highlight).map(box => (
    <View key={box.top} testID="mushaf-highlight" style={[styles.positioned, box]}>
      <View style={[styles.fill, { backgroundColor }]} />
    </View>
  ));
}

function RecitedBoxes({ layout }: LayoutProps): ReactElement | null {
  const highlight = useHighlightStore(state =>
    state.highlight && getPageOfVerse(state.highlight) === layout.page ? state.highlight : null,
  );
  return highlight && <HighlightBoxes layout={layout} highlight={highlight} />;
}

/** The lines of one page, above the marks of the selected verse and the recited words. */
export function MushafTextBlock(props: LayoutProps & MushafSelectionProps): ReactElement {
  const { layout, selectedVerse, onSelect } = props;
  const { colors } = useTheme();
  const { page, width, height, lines } = layout;
  return (
    <View testID={`mushaf-page-${page}`} style={{ width, height }}>
      {isOpeningPage(page) && (
        <View
          style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.accent }]}
        />
      )}
      {selectedVerse && (
        <HighlightBoxes layout={layout} highlight={{ ...selectedVerse, words: null }} />
      )}
      <RecitedBoxes layout={layout} />
      {lines.map((line, index) => (
        <MushafLine key={index} line={line} onSelect={onSelect} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  fill: { flex: 1, marginHorizontal: -3, marginVertical: 1, borderRadius: radius.sm },
  frame: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.lg,
    start: -spacing.xs,
    end: -spacing.xs,
    borderWidth: 1,
    borderRadius: radius.hero,
  },
});
