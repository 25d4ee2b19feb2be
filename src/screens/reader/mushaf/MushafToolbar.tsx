import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DirectionView } from '../../../components/atoms/DirectionView';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Row';
import { PAGE_COUNT } from '../../../features/quran/juzPages';
import { getPageVerseRange } from '../../../features/quran/verses';
import { ZOOM } from '../../../features/reader/readerSettings';
import { useStartPlayback } from '../../../hooks/useStartPlayback';
import { SCREEN_PADDING, spacing } from '../../../theme/spacing';
import type { ReaderCursor } from '../useReaderCursor';

type Props = { cursor: ReaderCursor; zoom: number; onZoomChange: (zoom: number) => void };

/** Buttons for what swiping and pinching do. The next page is on the left, as in the book. */
export function MushafToolbar({ cursor, zoom, onZoomChange }: Props): ReactElement {
  const { t } = useTranslation('quran');
  const startPlayback = useStartPlayback();
  const { page, controls } = cursor;
  return (
    <DirectionView direction="ltr" style={styles.toolbar}>
      <IconButton
        icon={ChevronLeft}
        label={t('nextPage')}
        isDisabled={page === PAGE_COUNT}
        onPress={() => controls.jumpToPage(page + 1)}
      />
      <Row gap="xs">
        <IconButton
          icon={ZoomOut}
          fill="transparent"
          label={t('zoomOut')}
          isDisabled={zoom <= ZOOM.min}
          onPress={() => onZoomChange(zoom - ZOOM.step)}
        />
        <IconButton
          icon={Play}
          fill="brandFill"
          color="onBrandFill"
          label={t('listen')}
          onPress={() => startPlayback({ first: getPageVerseRange(page).first })}
        />
        <IconButton
          icon={ZoomIn}
          fill="transparent"
          label={t('zoomIn')}
          isDisabled={zoom >= ZOOM.max}
          onPress={() => onZoomChange(zoom + ZOOM.step)}
        />
      </Row>
      <IconButton
        icon={ChevronRight}
        label={t('previousPage')}
        isDisabled={page === 1}
        onPress={() => controls.jumpToPage(page - 1)}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.xxs,
  },
});
