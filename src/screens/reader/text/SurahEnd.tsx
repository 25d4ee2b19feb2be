import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Column } from '../../../components/atoms/Column';
import { getSurahName } from '../../../features/quran/surahs';
import { SURAH_COUNT, type VerseKey } from '../../../features/quran/verses';
import { spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/useTheme';

type Props = { surah: number; onOpen: (verse: VerseKey) => void };

/** Of the window's height. Lets the last verse scroll to the top and so become the position. */
const MIN_HEIGHT_FRACTION = 0.7;

export const SurahEnd = memo(function SurahEnd({ surah, onOpen }: Props): ReactElement {
  const { t } = useTranslation('quran');
  const { language } = useTheme();
  const minHeight = useWindowDimensions().height * MIN_HEIGHT_FRACTION;
  return (
    <Column gap="sm" style={[styles.end, { minHeight }]}>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('surahEnd', { name: getSurahName(surah, language) })}
      </AppText>
      {surah < SURAH_COUNT && (
        <Button
          label={t('nextSurah', { name: getSurahName(surah + 1, language) })}
          onPress={() => onOpen({ surah: surah + 1, verse: 1 })}
        />
      )}
      {surah > 1 && (
        <Button
          variant="plain"
          label={t('previousSurah', { name: getSurahName(surah - 1, language) })}
          onPress={() => onOpen({ surah: surah - 1, verse: 1 })}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  end: { paddingVertical: spacing.xl },
});
