import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MushafMetrics } from '../../../features/quran/mushafLayout';
import { findHighlightBoxes, type Highlight } from '../../../features/reader/highlight';
import { spacing } from '../../../theme/spacing';
import { ReaderFallback } from '../ReaderFallback';
import type { ReaderCursor } from '../useReaderCursor';
import { useRecitationFollower } from '../useRecitationFollower';
import { MushafTextBlock, type MushafSelectionProps } from './MushafTextBlock';
import { useMushafLayout } from './useMushafLayout';

type Props = MushafSelectionProps & {
  cursor: ReaderCursor;
  metrics: MushafMetrics;
  width: number;
  height: number;
};

/** One enlarged page that scrolls both ways, starting at the selected verse or its top right corner. */
export function ZoomedPage(props: Props): ReactElement {
  const { cursor, metrics, width, height, ...selectionProps } = props;
  const { query, layout } = useMushafLayout(cursor.page, metrics);
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToHighlight(highlight: Highlight, animated: boolean): void {
    const [box] = layout ? findHighlightBoxes(layout, highlight) : [];
    if (!box) return;
    const wordStart = metrics.lineWidth - box.right;
    verticalRef.current?.scrollTo({ y: Math.max(box.top - height / 3, 0), animated });
    horizontalRef.current?.scrollTo({ x: Math.max(wordStart - (width * 2) / 3, 0), animated });
  }

  function scrollToOpening(): void {
    const { selectedVerse } = selectionProps;
    horizontalRef.current?.scrollToEnd({ animated: false });
    if (selectedVerse) scrollToHighlight({ ...selectedVerse, words: null }, false);
  }

  useRecitationFollower(cursor, highlight => scrollToHighlight(highlight, !isMotionReduced));

  if (!layout) return <ReaderFallback query={query} />;
  return (
    <ScrollView {...cursor.controls.dragHandlers} ref={verticalRef}>
      <ScrollView
        {...cursor.controls.dragHandlers}
        ref={horizontalRef}
        horizontal
        contentContainerStyle={[styles.content, { padding: metrics.fontSize * 0.6 }]}
        onContentSizeChange={scrollToOpening}
      >
        <MushafTextBlock layout={layout} {...selectionProps} />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', marginBottom: spacing.xs },
});
