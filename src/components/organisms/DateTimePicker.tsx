import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { DatePickerProps } from '../../services/device';
import { useTheme } from '../../theme/useTheme';

type Props = Omit<DatePickerProps, 'confirmLabel' | 'cancelLabel' | 'language' | 'colorScheme'>;

/** The platform's date or time picker in the app's language and theme. */
export function DateTimePicker(props: Props): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices().components;
  const { language, scheme } = useTheme();
  return (
    <DatePicker
      {...props}
      confirmLabel={t('done')}
      cancelLabel={t('cancel')}
      language={language}
      colorScheme={scheme}
    />
  );
}
