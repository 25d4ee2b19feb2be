import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { ArabicSurahName } from '../../../components/atoms/ArabicSurahName';
import { Column } from '../../../components/atoms/Column';
import { QuranText } from '../../../components/atoms/QuranText';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { useSurahSummary } from '../../../hooks/useSurahSummary';
import type { SurahContent } from '../../../services/surahContent';
import { spacing } from '../../../theme/spacing';

type Props = { content: SurahContent; fontSize: number };

export const SurahOpening = memo(function SurahOpening({ content, fontSize }: Props): ReactElement {
  const summary = useSurahSummary(content.surah);
  return (
    <Column gap="sm" style={styles.opening}>
      <HeroCard>
        <Column>
          <ArabicSurahName surah={content.surah} fontSize={30} color="heroAccent" isHeading />
          <AppText variant="captionStrong" color="onHeroMuted" isCentered>
            {summary}
          </AppText>
        </Column>
      </HeroCard>
      {content.basmala !== null && (
        <QuranText
          testID="basmala"
          fontId={content.fontId}
          fontSize={fontSize}
          color="brand"
          isCentered
        >
          {content.basmala}
        </QuranText>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  opening: { paddingVertical: spacing.xs },
});
