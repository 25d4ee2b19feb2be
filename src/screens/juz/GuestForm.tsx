import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { FormField } from '../../components/molecules/FormField';
import type { Unit } from '../../features/groups/group';
import { guestSchema } from '../../features/groups/groupRequests';
import { useServices } from '../../hooks/useServices';
import { useUnitAction } from '../../hooks/useUnitAction';

/** Gives `unit` to a relative without the app. */
export function GuestForm({ unit, onDone }: { unit: Unit; onDone: () => void }): ReactElement {
  const { t } = useTranslation(['groupTools', 'common']);
  const { groups } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(guestSchema),
    defaultValues: { guestName: '' },
  });
  const assignment = useUnitAction(groups.assignUnit, { onSuccess: onDone });
  const submit = handleSubmit(guest =>
    assignment.mutate({ groupId: unit.groupId, unitId: unit.id, ...guest }),
  );

  return (
    <>
      <FormField
        control={control}
        name="guestName"
        label={t('guestName')}
        hint={t('guestHint')}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={assignment.error} />
      <Button label={t('common:save')} isBusy={assignment.isPending} onPress={submit} />
    </>
  );
}
