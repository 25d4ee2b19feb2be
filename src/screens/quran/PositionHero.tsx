import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { ArabicSurahName } from '../../components/atoms/ArabicSurahName';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/molecules/HeroCard';
import { getSurahName } from '../../features/quran/surahs';
import { useQuranNames } from '../../hooks/useQuranNames';
import { usePositionStore } from '../../store/positionStore';
import { useTheme } from '../../theme/useTheme';

export function PositionHero(): ReactElement {
  const { t } = useTranslation('quran');
  const navigation = useNavigation();
  const { language, isLargeText } = useTheme();
  const { getPageLocation } = useQuranNames();
  const { surah, verse, page, updatedAt } = usePositionStore();
  return (
    <HeroCard>
      <Row>
        <Column isFlexible>
          <AppText variant="label" color="heroAccent">
            {t('verseName', { verse })}
          </AppText>
          {/* Katakana names are too long for a headline. */}
          <AppText variant={language === 'ja' ? 'title' : 'headline'} color="onHero">
            {getSurahName(surah, language)}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {getPageLocation(page)}
          </AppText>
        </Column>
        {language !== 'ar' && !isLargeText && (
          <ArabicSurahName surah={surah} fontSize={26} color="heroAccent" />
        )}
      </Row>
      <Button
        variant="accent"
        icon={BookOpen}
        label={t(updatedAt === 0 ? 'startReading' : 'continueReading')}
        onPress={() => navigation.navigate('Reader')}
      />
    </HeroCard>
  );
}
