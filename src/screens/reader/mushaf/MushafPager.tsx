import { memo, useEffect, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PAGE_COUNT } from '../../../features/quran/juzPages';
import type { MushafMetrics } from '../../../features/quran/mushafLayout';
import { getPageVerseRange } from '../../../features/quran/verses';
import { getPageAtOffset, getPageOffset, listMountedPages } from '../../../features/reader/pager';
import { ReaderFallback } from '../ReaderFallback';
import type { ReaderCursor } from '../useReaderCursor';
import { MushafTextBlock, type MushafSelectionProps } from './MushafTextBlock';
import { useMushafLayout } from './useMushafLayout';

type SlideProps = MushafSelectionProps & { metrics: MushafMetrics; width: number; height: number };

const Slide = memo(function Slide(props: SlideProps & { page: number }): ReactElement {
  const { page, metrics, width, height, ...selectionProps } = props;
  const { query, layout } = useMushafLayout(page, metrics);
  return (
    <View style={[styles.slide, { width, height }]}>
      {layout ? (
        <MushafTextBlock layout={layout} {...selectionProps} />
      ) : (
        <ReaderFallback query={query} />
      )}
    </View>
  );
});

/**
 * A left-to-right scroll view that holds the pages in reverse, so that they turn right to left in
 * every interface language. Spacers stand in for all but the current page and its neighbours.
 */
export function MushafPager({
  cursor,
  ...slideProps
}: SlideProps & { cursor: ReaderCursor }): ReactElement {
  const { page, controls } = cursor;
  const { width } = slideProps;
  const scrollRef = useRef<ScrollView>(null);
  const scrolledPage = useRef(page);
  // Set during a programmatic scroll, whose intermediate offsets must not move the cursor.
  const targetPage = useRef<number | null>(page);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (page === scrolledPage.current) return;
    const animated = !isMotionReduced && Math.abs(page - scrolledPage.current) === 1;
    scrolledPage.current = page;
    targetPage.current = page;
    scrollRef.current?.scrollTo({ x: getPageOffset(page, width), animated });
  }, [page, width, isMotionReduced]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, layoutMeasurement } = event.nativeEvent;
    // While the window is resized, the offset does not correspond to pages of `width`.
    if (Math.abs(layoutMeasurement.width - width) > 1) return;
    const pageInView = getPageAtOffset(contentOffset.x, width);
    if (pageInView === targetPage.current) targetPage.current = null;
    if (targetPage.current !== null || pageInView === scrolledPage.current) return;
    scrolledPage.current = pageInView;
    controls.trackVerse(getPageVerseRange(pageInView).first);
  }

  const pages = listMountedPages(page);
  const laterPageCount = PAGE_COUNT - Math.max(...pages);
  const earlierPageCount = Math.min(...pages) - 1;

  return (
    <ScrollView
      testID="mushaf-pager"
      ref={scrollRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: getPageOffset(page, width), animated: false })
      }
      onScroll={handleScroll}
      onScrollBeginDrag={event => {
        targetPage.current = null;
        controls.dragHandlers.onScrollBeginDrag(event);
      }}
      onScrollEndDrag={controls.dragHandlers.onScrollEndDrag}
    >
      <View style={{ width: laterPageCount * width }} />
      {pages.map(mountedPage => (
        <View key={mountedPage} aria-hidden={mountedPage !== page}>
          <Slide {...slideProps} page={mountedPage} />
        </View>
      ))}
      <View style={{ width: earlierPageCount * width }} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slide: { alignItems: 'center', justifyContent: 'center' },
});
