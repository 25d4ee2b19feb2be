import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptimisticInput } from '../../hooks/useOptimisticInput';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { TextField } from './TextField';

type Props = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Called with the field's text for the keyboard's search key. */
  onSubmit?: (text: string) => void;
  autoFocus?: boolean;
};

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, value, onChange, onSubmit, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, changeText] = useOptimisticInput(value, onChange);
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => onSubmit?.(text)}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textMuted" size={20} />}
      trailing={
        text !== '' && (
          <IconButton
            icon={X}
            fill="transparent"
            label={t('clear')}
            onPress={() => changeText('')}
          />
        )
      }
    />
  );
}
