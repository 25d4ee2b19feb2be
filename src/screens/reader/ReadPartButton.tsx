import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/atoms/Button';
import type { MyPart } from '../../features/groups/myParts';
import { getResumePage } from '../../features/reader/partReading';

type Props = MyPart & Pick<ButtonProps, 'variant' | 'size'>;

/** Opens the reader at the next unread page of the user's part in a Quran group. */
export function ReadPartButton({ group, unit, ...buttonProps }: Props): ReactElement {
  const { t } = useTranslation('quran');
  const navigation = useNavigation();
  return (
    <Button
      {...buttonProps}
      icon={BookOpen}
      label={t('readPage', { page: getResumePage(unit) })}
      onPress={() => navigation.navigate('Reader', { groupId: group.id, unitId: unit.id })}
    />
  );
}
