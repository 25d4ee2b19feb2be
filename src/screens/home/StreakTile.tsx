import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHabits } from '../../hooks/useHabits';
import { HomeTile } from './HomeTile';

export function StreakTile(): ReactElement {
  const { t } = useTranslation('habits');
  const navigation = useNavigation();
  const habits = useHabits().data;
  const hasNewBadge = habits?.newBadge !== undefined;
  return (
    <HomeTile
      icon={hasNewBadge ? Award : Flame}
      title={habits ? t('dayCount', { count: habits.streak.current }) : '–'}
      caption={t(hasNewBadge ? 'newBadge' : 'streak')}
      isHighlighted={hasNewBadge}
      onPress={() => navigation.navigate('Habits')}
    />
  );
}
