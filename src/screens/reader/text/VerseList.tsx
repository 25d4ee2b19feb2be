import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ReaderSettings } from '../../../features/reader/readerSettings';
import {
  createVerseBlocks,
  findBlockIndex,
  type VerseBlock,
} from '../../../features/reader/verseBlocks';
import type { SurahContent } from '../../../services/surahContent';
import { spacing } from '../../../theme/spacing';
import type { ReaderCursor } from '../useReaderCursor';
import type { VerseSelection } from '../verse/VerseSheet';
import { SurahEnd } from './SurahEnd';
import { SurahOpening } from './SurahOpening';
import { useVerseScrolling } from './useVerseScrolling';
import { VerseRow } from './VerseRow';

type Props = Pick<ReaderSettings, 'layout' | 'fontSize'> & {
  content: SurahContent;
  cursor: ReaderCursor;
  onSelect: (selection: VerseSelection) => void;
};

function getBlockKey(block: VerseBlock): string {
  return String(block[0].verse);
}

/** Opens at the cursor and mounts only the rows near the viewport. Remount it to open it again. */
export function VerseList({ content, layout, fontSize, cursor, onSelect }: Props): ReactElement {
  const [{ blocks, initialIndex }] = useState(() => {
    const initialBlocks = createVerseBlocks(content.verses, layout, cursor.verse.verse);
    return {
      blocks: initialBlocks,
      initialIndex: findBlockIndex(initialBlocks, cursor.verse.verse),
    };
  });
  const { listRef, onLoad, onScroll, onTextLayout } = useVerseScrolling(
    blocks,
    initialIndex,
    cursor,
  );
  const renderItem = useCallback(
    ({ item }: { item: VerseBlock }) => (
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
      {...cursor.controls.dragHandlers}
      testID="verse-list"
      ref={listRef}
      data={blocks}
      keyExtractor={getBlockKey}
      renderItem={renderItem}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      onLoad={onLoad}
      onScroll={onScroll}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<SurahOpening content={content} fontSize={fontSize} />}
      ListFooterComponent={<SurahEnd surah={content.surah} onOpen={cursor.controls.jumpToVerse} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
});
