import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DirectionView } from '../../../components/atoms/DirectionView';
import {
  getMushafMetrics,
  MUSHAF_PAGE_MARGIN,
  scaleMushafMetrics,
} from '../../../features/quran/mushafLayout';
import { snapZoom, ZOOM } from '../../../features/reader/readerSettings';
import { useReaderSettingsStore } from '../../../store/readerSettingsStore';
import { usePageDwell } from '../usePageDwell';
import type { ReaderCursor } from '../useReaderCursor';
import { useRecitationFollower } from '../useRecitationFollower';
import { MushafPager } from './MushafPager';
import type { MushafSelectionProps } from './MushafTextBlock';
import { MushafToolbar } from './MushafToolbar';
import { PinchToZoom } from './PinchToZoom';
import { useMarkedVerse } from './useMarkedVerse';
import { useMushafPage } from './useMushafLayout';
import { ZoomedPage } from './ZoomedPage';

type Props = MushafSelectionProps & {
  cursor: ReaderCursor;
  isDwellCounted: boolean;
  /** Shows the toolbar only while zoomed, when a swipe scrolls the page instead of turning it. */
  isToolbarOptional: boolean;
};

function setZoom(zoom: number): void {
  useReaderSettingsStore.setState({ zoom: snapZoom(zoom) });
}

function multiplyZoom(scale: number): void {
  setZoom(useReaderSettingsStore.getState().zoom * scale);
}

/** Mushaf mode: the page of the cursor, with the printed line breaks. */
export function MushafReader(props: Props): ReactElement {
  const { isDwellCounted, isToolbarOptional, cursor, selectedVerse, onSelect } = props;
  const markedVerse = useMarkedVerse(cursor.verse);
  const zoom = useReaderSettingsStore(settings => settings.zoom);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const metrics = useMemo(
    () => scaleMushafMetrics(getMushafMetrics(width - 2 * MUSHAF_PAGE_MARGIN, height), zoom),
    [width, height, zoom],
  );
  const isZoomed = zoom > ZOOM.min;
  const isLoaded = useMushafPage(cursor.page).isSuccess;
  usePageDwell(isDwellCounted && isLoaded ? cursor.page : null);
  useRecitationFollower(cursor, cursor.controls.trackVerse);

  const pageProps = {
    cursor,
    onSelect,
    metrics,
    width,
    height,
    selectedVerse: selectedVerse ?? markedVerse,
  };
  return (
    <>
      <DirectionView
        direction="ltr"
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) => {
          // A covered screen can report an empty size.
          if (layout.width > 0) setSize(layout);
        }}
      >
        <PinchToZoom onPinchEnd={multiplyZoom}>
          {width > 0 && isZoomed && <ZoomedPage key={cursor.page} {...pageProps} />}
          {width > 0 && !isZoomed && <MushafPager key={width} {...pageProps} />}
        </PinchToZoom>
      </DirectionView>
      {(isZoomed || !isToolbarOptional) && (
        <MushafToolbar cursor={cursor} zoom={zoom} onZoomChange={setZoom} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
