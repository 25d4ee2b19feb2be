import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { EditionText } from '../../components/atoms/EditionText';
import { QuranText } from '../../components/atoms/QuranText';
import { Skeleton } from '../../components/atoms/Skeleton';
import type { SearchSourceId } from '../../features/quran/contentPaths';
import { TRANSLATIONS } from '../../features/quran/editions';
import { findPassage } from '../../features/quran/passages';
import { getVerseAtIndex } from '../../features/quran/verses';
import { createExcerpt } from '../../features/quranSearch/excerpt';
import { findMatchRanges } from '../../features/quranSearch/matchRanges';
import { useQuranNames } from '../../hooks/useQuranNames';
import { useContentQuery } from '../../hooks/useContentQuery';
import { loadSearchPassages } from '../../services/quranContent';
import { HIGHLIGHT_COLORS } from '../../theme/readerColors';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

type MatchProps = { sourceId: SearchSourceId; query: string };
export type WordMatch = MatchProps & { verseIndex: number };

const ARABIC_FONT_SIZE = 22;

function MarkedText({ text, sourceId, query }: MatchProps & { text: string }): ReactElement {
  const { scheme, fontScale } = useTheme();
  const markStyle = { backgroundColor: HIGHLIGHT_COLORS[scheme].word };
  const parts = createExcerpt(text, findMatchRanges(text, query)).map((part, index) =>
    part.isMatch ? (
      <Text key={index} testID="search-match" style={markStyle}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
  return sourceId === 'simple' || sourceId === 'hafs' ? (
    <QuranText fontId={sourceId} fontSize={ARABIC_FONT_SIZE * Math.min(fontScale, 1.5)}>
      {parts}
    </QuranText>
  ) : (
    <EditionText language={TRANSLATIONS[sourceId].language}>{parts}</EditionText>
  );
}

export const WordMatchRow = memo(function WordMatchRow(props: WordMatch): ReactElement {
  const { verseIndex, sourceId, query } = props;
  const { t } = useTranslation('errors');
  const navigation = useNavigation();
  const { getVerseName } = useQuranNames();
  const verse = getVerseAtIndex(verseIndex);
  // The rows of one surah share a read.
  const passages = useContentQuery(['searchPassages', sourceId, verse.surah], content =>
    loadSearchPassages(content, sourceId, verse.surah),
  );
  const passage = passages.data && findPassage(passages.data, verse.verse);
  return (
    <Card onPress={() => navigation.navigate('Reader', verse)} style={styles.card}>
      <AppText variant="captionStrong" color="accent">
        {getVerseName(verse)}
      </AppText>
      {passage && <MarkedText text={passage.text} sourceId={sourceId} query={query} />}
      {passages.isPending && <Skeleton heights={[72]} />}
      {passages.isError && <AppText color="danger">{t('contentUnavailable')}</AppText>}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
