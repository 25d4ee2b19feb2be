import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import type { Unit } from '../../features/groups/group';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ReleaseSheet } from './ReleaseSheet';

type Props = { unit: Unit; accessibleName?: string };

export function ReleaseButton({ unit, accessibleName }: Props): ReactElement {
  const { t } = useTranslation('groups');
  const sheet = useDisclosure();
  return (
    <>
      <Button
        variant="plain"
        size="small"
        label={t('release')}
        accessibleName={accessibleName}
        onPress={sheet.open}
      />
      <ReleaseSheet unit={unit} sheet={sheet} />
    </>
  );
}
