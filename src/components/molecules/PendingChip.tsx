import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DisplayedUnit } from '../../features/pageLog/pendingProgress';
import { useIsPendingVisible } from '../../hooks/useIsPendingVisible';
import { Chip } from '../atoms/Chip';

/** Shows how many of the unit's pages the server lacks. Renders nothing when it has them all. */
export function PendingChip({ unit }: { unit: DisplayedUnit }): ReactElement | null {
  const { t } = useTranslation('groups');
  if (!useIsPendingVisible(unit.confirmed !== undefined)) return null;
  const count = unit.pagesRead - (unit.confirmed ?? unit).pagesRead;
  return (
    <Chip
      icon={Clock}
      fill="accentFill"
      color="onAccentFill"
      label={count > 0 ? t('pendingCount', { count }) : t('pending')}
    />
  );
}
