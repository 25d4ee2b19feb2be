import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Button } from '../../components/atoms/Button';

type Props = { label: string; getEmail: () => string };

/** Leaves a password form for the e-mailed code, keeping the address that was typed. */
export function EmailCodeButton({ label, getEmail }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="tonal"
      icon={Mail}
      label={label}
      onPress={() => navigation.navigate('RequestCode', { email: getEmail() })}
    />
  );
}
