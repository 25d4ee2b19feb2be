import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/atoms/Button';
import type { MyPart } from '../../features/groups/myParts';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useGroupText } from '../../hooks/useGroupText';
import { useServices } from '../../hooks/useServices';
import { useUnitAction } from '../../hooks/useUnitAction';

export function TakeButton({
  group,
  unit,
  size,
}: MyPart & Pick<ButtonProps, 'size'>): ReactElement {
  const { t } = useTranslation('groups');
  const { groups } = useServices();
  const { getPartName } = useGroupText();
  // A toast, because the winner's snapshot unmounts this button before the refusal arrives.
  const take = useUnitAction(groups.takeUnit, { onError: useErrorToast() });

  return (
    <Button
      variant="accent"
      size={size}
      label={t('take')}
      accessibleName={t('takePart', { part: getPartName(group.type, unit) })}
      isBusy={take.isPending}
      onPress={() => take.mutate({ groupId: group.id, unitId: unit.id })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 76, flexGrow: 1 },
});
