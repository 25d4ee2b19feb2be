import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { TRANSLATIONS } from '../../features/quran/editions';
import {
  formatPassageReference,
  joinPassageTexts,
  type Quotation,
} from '../../features/quran/quotation';
import { formatVerseMarker } from '../../features/quran/quranFonts';
import { getSurahName } from '../../features/quran/surahs';
import { padPauseMarks } from '../../features/quran/verseText';
import { useQuranFontSize } from '../../hooks/useQuranFontSize';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { EditionText } from '../atoms/EditionText';
import { QuranText } from '../atoms/QuranText';

type Props = { quotation: Quotation; isOnHero?: boolean };

const SURFACE_COLORS = { arabic: 'text', translation: 'textMuted', accent: 'accent' } as const;
const HERO_COLORS = { arabic: 'onHero', translation: 'onHeroMuted', accent: 'heroAccent' } as const;

/** Draws the result of useQuotation: the Arabic, the translation and the reference, centred. */
export function QuotationText({ quotation, isOnHero }: Props): ReactElement {
  const { colors, language } = useTheme();
  const fontSize = useQuranFontSize();
  const { reference, fontId, verses, translation } = quotation;
  const roles = isOnHero ? HERO_COLORS : SURFACE_COLORS;
  return (
    <Column gap="xs">
      <QuranText fontId={fontId} fontSize={fontSize} color={roles.arabic} isCentered>
        {verses.map(({ verse, text }) => (
          <Text key={verse}>
            {`${padPauseMarks(text)}\u00a0`}
            <Text style={{ color: colors[roles.accent] }}>
              {formatVerseMarker(verse, fontId)}
            </Text>{' '}
          </Text>
        ))}
      </QuranText>
      {translation && (
        <EditionText
          language={TRANSLATIONS[translation.id].language}
          color={roles.translation}
          isCentered
        >
          {joinPassageTexts(translation.passages)}
        </EditionText>
      )}
      <AppText variant="captionStrong" color={roles.accent} isCentered>
        {`${getSurahName(reference.surah, language)} ${formatPassageReference(reference)}`}
      </AppText>
    </Column>
  );
}
