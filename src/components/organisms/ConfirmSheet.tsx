import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../atoms/AppText';
import { Button, type ButtonProps } from '../atoms/Button';
import { ErrorBanner } from '../molecules/ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';

type Props = SheetProps & {
  /** Names what the action changes or loses. */
  message: string;
  actions: ButtonProps[];
  cancelLabel?: string;
  error?: unknown;
};

export function ConfirmSheet({
  message,
  actions,
  cancelLabel,
  error,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <AppText color="textMuted" maxScale={1.6}>
        {message}
      </AppText>
      <ErrorBanner error={error} />
      {actions.map(action => (
        <Button key={action.label} {...action} />
      ))}
      <Button variant="plain" label={cancelLabel ?? t('cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
