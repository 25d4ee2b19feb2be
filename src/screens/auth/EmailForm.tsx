import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { signInSchema } from '../../features/accounts/credentials';
import { EmailField } from './AccountFields';

const formSchema = signInSchema.pick({ email: true });

/** `onPress` receives a valid, normalized address. */
type Action = { label: string; onPress: (email: string) => void };

type Props = {
  defaultEmail: string;
  action: Action;
  /** The mutation that `action` starts. */
  request: { error: unknown; isPending: boolean };
  secondaryAction?: Action;
};

/** A form that asks only for the address to which a mail goes. */
export function EmailForm({ defaultEmail, action, request, secondaryAction }: Props): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: defaultEmail },
  });
  const submit = handleSubmit(({ email }) => action.onPress(email));

  return (
    <>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={request.error} onRetry={submit} />
      <Button label={action.label} isBusy={request.isPending} onPress={submit} />
      {secondaryAction && (
        <Button
          variant="plain"
          label={secondaryAction.label}
          onPress={handleSubmit(({ email }) => secondaryAction.onPress(email))}
        />
      )}
    </>
  );
}
