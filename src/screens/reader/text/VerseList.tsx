import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ReaderSettings } from '../../../features/reader/readerSettings';
import { createTextRows, findRowIndex, type TextRow } from '../../../features/reader/verseBlocks';
import type { SurahContent } from '../../../services/surahContent';
import { spacing } from '../../../theme/spacing';
import type { ReaderCursor } from '../useReaderCursor';
import type { VerseSelection } from '../verse/VerseSheet';
import { SurahEnd } from './SurahEnd';
import { SurahOpening } from './SurahOpening';
import { useOpeningRow } from './useOpeningRow';
import { useVerseScrolling } from './useVerseScrolling';
import { VerseRow } from './VerseRow';

type Props = {
  layout: ReaderSettings['layout'];
  fontSize: number;
  content: SurahContent;
  cursor: ReaderCursor;
  onSelect: (selection: VerseSelection) => void;
};

function getRowKey(row: TextRow): string {
  return row === 'opening' ? row : String(row[0].verse);
}

function getRowType(row: TextRow): string {
  return row === 'opening' ? row : 'verses';
}

/** Opens at the cursor and mounts only the rows near the viewport. Remount it to open it again. */
export function VerseList({ content, layout, fontSize, cursor, onSelect }: Props): ReactElement {
  const [openingVerse] = useState(cursor.verse.verse);
  const [allRows] = useState(() => createTextRows(content.verses, layout, openingVerse));
  const listRef = useRef<FlashListRef<TextRow>>(null);
  const openingIndex = openingVerse === 1 ? 0 : findRowIndex(allRows, openingVerse);
  const { rows, isSettled, onLoad, markSettled } = useOpeningRow(listRef, allRows, openingIndex);
  const { onScroll, onTextLayout } = useVerseScrolling(listRef, rows, cursor, isSettled);
  const { dragHandlers, jumpToVerse } = cursor.controls;
  const renderItem = useCallback(
    ({ item }: { item: TextRow }) =>
      item === 'opening' ? (
        <SurahOpening content={content} fontSize={fontSize} />
      ) : (
        <VerseRow
          block={item}
          content={content}
          layout={layout}
          fontSize={fontSize}
          onSelect={onSelect}
          onTextLayout={onTextLayout}
        />
      ),
    [content, layout, fontSize, onSelect, onTextLayout],
  );

  return (
    <FlashList
      testID="verse-list"
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderItem}
      onLoad={onLoad}
      onScroll={onScroll}
      onScrollBeginDrag={event => {
        markSettled();
        dragHandlers.onScrollBeginDrag(event);
      }}
      onScrollEndDrag={dragHandlers.onScrollEndDrag}
      aria-busy={!isSettled}
      contentContainerStyle={styles.content}
      ListFooterComponent={<SurahEnd surah={content.surah} onOpen={jumpToVerse} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
});
