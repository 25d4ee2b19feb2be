import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Column';
import { QuranText } from '../../../components/atoms/QuranText';
import { Row } from '../../../components/atoms/Row';
import { formatVerseKey, getPageOfVerse } from '../../../features/quran/verses';
import type { ReaderSettings } from '../../../features/reader/readerSettings';
import { isFirstOnPage, type VerseBlock } from '../../../features/reader/verseBlocks';
import { useQuranNames } from '../../../hooks/useQuranNames';
import type { SurahContent } from '../../../services/surahContent';
import { spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/useTheme';
import { VerseActions } from '../verse/VerseActions';
import { VerseNotes } from '../verse/VerseNotes';
import type { VerseSelection } from '../verse/VerseSheet';
import { RecitedVerseWords } from '../verse/VerseWords';

type Props = {
  layout: ReaderSettings['layout'];
  fontSize: number;
  block: VerseBlock;
  content: SurahContent;
  onSelect: (selection: VerseSelection) => void;
  onTextLayout: (firstVerse: number, height: number) => void;
};

function PageDivider({ page }: { page: number }): ReactElement {
  const { colors } = useTheme();
  const { getPageLocation } = useQuranNames();
  const rule = <View style={[styles.rule, { backgroundColor: colors.track }]} />;
  return (
    <Row style={styles.divider}>
      {rule}
      <AppText variant="tiny" color="accent" maxScale={1.5} style={styles.dividerText}>
        {getPageLocation(page)}
      </AppText>
      {rule}
    </Row>
  );
}

/** A verse card or a paragraph of flowing text, under a divider where a mushaf page starts. */
export const VerseRow = memo(function VerseRow(props: Props): ReactElement {
  const { block, content, layout, fontSize, onSelect, onTextLayout } = props;
  const { fontId } = content;
  const [firstVerse] = block;
  const { surah, verse } = firstVerse;

  // The key makes a recycled row report its layout even if the height is unchanged.
  const arabicText = (
    <QuranText
      key={verse}
      fontId={fontId}
      fontSize={fontSize}
      onLayout={event => onTextLayout(verse, event.nativeEvent.layout.height)}
    >
      {block.map(entry => (
        <RecitedVerseWords key={entry.verse} verse={entry} fontId={fontId} onSelect={onSelect} />
      ))}
    </QuranText>
  );

  return (
    <Column testID={`verse-row-${formatVerseKey(firstVerse)}`}>
      {isFirstOnPage(firstVerse) && <PageDivider page={getPageOfVerse(firstVerse)} />}
      {layout === 'flowing' ? (
        <Column style={styles.paragraph}>{arabicText}</Column>
      ) : (
        <Card style={styles.card}>
          <Row gap="xxs" style={styles.cardHeader}>
            <AppText variant="subtitle" color="accent" maxScale={1.2} isTabular>
              {formatVerseKey(firstVerse)}
            </AppText>
            <VerseActions surah={surah} verse={verse} />
          </Row>
          {arabicText}
          <VerseNotes content={content} verse={verse} isInList />
        </Card>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  divider: { paddingVertical: spacing.xs },
  dividerText: { flexShrink: 1 },
  rule: { flex: 1, height: 1 },
  paragraph: { paddingHorizontal: spacing.xxs },
  card: { marginVertical: 6, paddingTop: spacing.xs, gap: spacing.xs },
  cardHeader: { justifyContent: 'space-between', marginEnd: -spacing.xs },
});
