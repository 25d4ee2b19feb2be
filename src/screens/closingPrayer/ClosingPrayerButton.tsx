import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';

/** Opens the closing prayer of a completed Quran group. */
export function ClosingPrayerButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('quran');
  const navigation = useNavigation();
  return (
    <Button
      variant="accent"
      icon={BookOpen}
      label={t('readSupplications')}
      onPress={() => navigation.navigate('ClosingPrayer', { groupId })}
    />
  );
}
