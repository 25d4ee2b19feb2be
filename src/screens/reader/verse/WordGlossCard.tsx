import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Column';
import { EditionText } from '../../../components/atoms/EditionText';
import { QuranText } from '../../../components/atoms/QuranText';
import { QueryView } from '../../../components/molecules/QueryView';
import type { QuranFontId } from '../../../features/quran/quranFonts';
import { splitVerseWords, type QuranVerse } from '../../../features/quran/verseText';
import { FONT_SIZE } from '../../../features/reader/readerSettings';
import { useContentQuery } from '../../../hooks/useContentQuery';
import { loadWordGlosses } from '../../../services/quranContent';

type Props = { verse: QuranVerse; wordIndex: number; fontId: QuranFontId };

export function WordGlossCard({ verse, wordIndex, fontId }: Props): ReactElement {
  const { t } = useTranslation('quran');
  const query = useContentQuery(['glosses', verse.surah, verse.verse], content =>
    loadWordGlosses(content, verse),
  );
  return (
    <QueryView query={query} skeletonHeights={[184]}>
      {glosses => (
        <Card>
          <Column>
            <AppText variant="label" color="accent" isCentered>
              {t('wordMeaning')}
            </AppText>
            <QuranText fontId={fontId} fontSize={FONT_SIZE.max} color="brand" isCentered>
              {splitVerseWords(verse)[wordIndex]?.text}
            </QuranText>
            <EditionText language="en" color="textMuted" isCentered>
              {glosses[wordIndex]?.transliteration}
            </EditionText>
            <EditionText language="en" minScale={1.25} isCentered>
              {glosses[wordIndex]?.meaning}
            </EditionText>
          </Column>
        </Card>
      )}
    </QueryView>
  );
}
