import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { ArabicSurahName } from '../../components/atoms/ArabicSurahName';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { IconBadge } from '../../components/atoms/IconBadge';
import { NumberBadge } from '../../components/atoms/NumberBadge';
import { Row } from '../../components/atoms/Row';
import { getSurahName } from '../../features/quran/surahs';
import { getPageOfVerse, type VerseKey } from '../../features/quran/verses';
import { getFirstVerse, type QuranReference } from '../../features/quranSearch/parseQuranReference';
import { useQuranNames } from '../../hooks/useQuranNames';
import { useSurahSummary } from '../../hooks/useSurahSummary';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

type LinkProps = {
  badge: number | LucideIcon;
  title: string;
  subtitle: string;
  target: VerseKey;
  trailing?: ReactNode;
};

function ReaderLink({ badge, title, subtitle, target, trailing }: LinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Reader', target)} style={styles.card}>
      <Row>
        {typeof badge === 'number' ? <NumberBadge number={badge} /> : <IconBadge icon={badge} />}
        <Column isFlexible>
          <AppText variant="subtitle">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}

function SurahLink({ surah }: { surah: number }): ReactElement {
  const { language, isLargeText } = useTheme();
  const hasArabicName = language !== 'ar' && !isLargeText;
  return (
    <ReaderLink
      badge={surah}
      title={getSurahName(surah, language)}
      subtitle={useSurahSummary(surah)}
      target={{ surah, verse: 1 }}
      trailing={hasArabicName && <ArabicSurahName surah={surah} fontSize={20} color="accent" />}
    />
  );
}

/** A surah, juz, page or verse as a row that opens the reader there. */
export function ReferenceRow({ reference }: { reference: QuranReference }): ReactElement {
  const { getVerseName, getPageName, getJuzName, getPageLocation } = useQuranNames();
  const target = getFirstVerse(reference);
  switch (reference.type) {
    case 'surah':
      return <SurahLink surah={reference.surah} />;
    case 'juz':
      return (
        <ReaderLink
          badge={reference.juz}
          title={getJuzName(reference.juz)}
          subtitle={`${getVerseName(target)} · ${getPageName(getPageOfVerse(target))}`}
          target={target}
        />
      );
    case 'page':
      return (
        <ReaderLink
          badge={BookOpen}
          title={getPageName(reference.page)}
          subtitle={getVerseName(target)}
          target={target}
        />
      );
    case 'verse':
      return (
        <ReaderLink
          badge={Quote}
          title={getVerseName(reference)}
          subtitle={getPageLocation(getPageOfVerse(reference))}
          target={target}
        />
      );
  }
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
