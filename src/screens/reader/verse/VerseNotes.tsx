import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Column } from '../../../components/atoms/Column';
import { EditionText } from '../../../components/atoms/EditionText';
import { Row } from '../../../components/atoms/Row';
import type { Language } from '../../../features/accounts/profile';
import type { Edition } from '../../../features/quran/editions';
import { findPassage } from '../../../features/quran/passages';
import { isSajdaVerse } from '../../../features/quran/verses';
import { FONT_SIZE } from '../../../features/reader/readerSettings';
import { getTranslationScale } from '../../../features/text/fontSizeRange';
import { useQuranFontSize } from '../../../hooks/useQuranFontSize';
import type { EditionPassages, SurahContent } from '../../../services/surahContent';
import { radius } from '../../../theme/radius';
import { useTheme } from '../../../theme/useTheme';

type Props = {
  content: SurahContent;
  verse: number;
  /** In a list, a passage that several verses share is shown only under the first. */
  isInList?: boolean;
};

type PassageProps = Omit<Props, 'content'> & { source: EditionPassages; minScale: number };

function PassageText({ source, verse, isInList, minScale }: PassageProps): ReactElement | null {
  const { t } = useTranslation('quran');
  const passage = findPassage(source.passages, verse);
  if (!passage) return null;
  const { firstVerse, lastVerse, text } = passage;
  const isShownAbove = isInList && verse !== firstVerse;
  return (
    <Column gap="xxs">
      {firstVerse !== lastVerse && (
        <AppText variant="captionStrong" color="textMuted">
          {isShownAbove
            ? t('shownAbove', { verse: firstVerse })
            : t('verseSpan', { firstVerse, lastVerse })}
        </AppText>
      )}
      {!isShownAbove && (
        <EditionText language={source.edition.language} minScale={minScale}>
          {text}
        </EditionText>
      )}
    </Column>
  );
}

/** Names the commentary's language where it differs from the interface's. */
function getCommentaryLabelKey(
  edition: Edition,
  language: Language,
): 'commentary' | 'arabicCommentary' | 'englishCommentary' {
  if (edition.language === language) return 'commentary';
  return edition.language === 'ar' ? 'arabicCommentary' : 'englishCommentary';
}

/** What follows the Arabic of a verse: its sajda mark and the texts that `content` holds. */
export function VerseNotes({ content, ...verseProps }: Props): ReactElement {
  const { t } = useTranslation('quran');
  const { language } = useTheme();
  const minScale = getTranslationScale(useQuranFontSize(), FONT_SIZE);
  const { surah, transliteration, translation, commentary } = content;
  const { verse } = verseProps;

  return (
    <>
      {isSajdaVerse({ surah, verse }) && (
        <Row>
          <Chip label={t('sajda')} fill="accentFill" color="onAccentFill" />
        </Row>
      )}
      {transliteration && (
        <EditionText language="en" color="accent" minScale={minScale}>
          {transliteration[verse - 1]}
        </EditionText>
      )}
      {translation && <PassageText {...verseProps} source={translation} minScale={minScale} />}
      {commentary && (
        <Card fill="section" style={styles.commentary}>
          <AppText variant="captionStrong" color="accent">
            {`${t(getCommentaryLabelKey(commentary.edition, language))} · ${commentary.edition.name}`}
          </AppText>
          <PassageText {...verseProps} source={commentary} minScale={minScale} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  commentary: { borderRadius: radius.md },
});
