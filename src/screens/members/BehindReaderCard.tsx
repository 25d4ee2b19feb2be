import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Row } from '../../components/atoms/Row';
import type { GroupType, Unit } from '../../features/groups/group';
import { getReaderName } from '../../features/groups/indexProgress';
import type { BehindReader } from '../../features/groups/pace';
import { countPages } from '../../features/groups/unitProgress';
import { useGroupText } from '../../hooks/useGroupText';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../theme/useTheme';
import type { Reminders } from './useReminders';

type Props = {
  type: GroupType;
  reader: BehindReader;
  reminders: Reminders;
  onRelease: (unit: Unit) => void;
};

export function BehindReaderCard({ type, reader, reminders, onRelease }: Props): ReactElement {
  const { units, idleDayCount } = reader;
  const { t } = useTranslation(['groupTools', 'groups']);
  const { userId } = useSession();
  const { isLargeText } = useTheme();
  const { getPartName } = useGroupText();
  const { holderId } = units[0];
  const name = getReaderName(units[0]) ?? t('groups:formerMember');
  const isReminded = reminders.remindedUserIds.some(id => id === holderId);
  const reminderLabel = t(isReminded ? 'reminded' : 'remind');
  const PartLayout = isLargeText ? Column : Row;

  return (
    <Card>
      <Row>
        {!isLargeText && <Avatar name={name} />}
        <Column isFlexible>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {idleDayCount > 0 ? t('idleDays', { count: idleDayCount }) : t('activeToday')}
          </AppText>
        </Column>
      </Row>
      {units.map(unit => (
        <PartLayout key={unit.id}>
          <Column isFlexible={!isLargeText} gap="xxs">
            <AppText variant="caption">
              {getPartName(type, unit)}
              {type === 'quran' &&
                `\n${t('groups:pageProgress', { pagesRead: unit.pagesRead, count: countPages(unit) })}`}
            </AppText>
            <ProgressBar fraction={unit.pagesRead / countPages(unit)} />
          </Column>
          <Button
            variant="plain"
            size="small"
            label={t('groups:release')}
            onPress={() => onRelease(unit)}
            accessibleName={`${t('groups:release')}: ${getPartName(type, unit)}`}
          />
        </PartLayout>
      ))}
      {holderId !== null && holderId !== userId && (
        <Button
          variant="tonal"
          size="small"
          icon={isReminded ? Check : BellRing}
          label={reminderLabel}
          accessibleName={`${reminderLabel}: ${name}`}
          isBusy={!isReminded && reminders.pendingUserIds.includes(holderId)}
          isDisabled={isReminded}
          onPress={() => reminders.send([holderId])}
        />
      )}
    </Card>
  );
}
