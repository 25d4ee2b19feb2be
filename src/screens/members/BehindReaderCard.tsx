import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Row } from '../../components/atoms/Row';
import type { GroupType } from '../../features/groups/group';
import { getReaderName } from '../../features/groups/indexProgress';
import type { BehindReader } from '../../features/groups/pace';
import { countPages } from '../../features/groups/unitProgress';
import { useGroupText } from '../../hooks/useGroupText';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../theme/useTheme';
import { ReleaseButton } from '../juz/ReleaseButton';
import { useReminder } from './useReminder';

type Props = { type: GroupType; reader: BehindReader };

export function BehindReaderCard({ type, reader: { units, idleDayCount } }: Props): ReactElement {
  const { t } = useTranslation(['groupTools', 'groups']);
  const { userId } = useSession();
  const { isLargeText } = useTheme();
  const { getPartName } = useGroupText();
  const reminder = useReminder();
  const { groupId, holderId } = units[0];
  const name = getReaderName(units[0]) ?? t('groups:formerMember');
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
                ` · ${t('groups:pageProgress', { pagesRead: unit.pagesRead, count: countPages(unit) })}`}
            </AppText>
            <ProgressBar fraction={unit.pagesRead / countPages(unit)} />
          </Column>
          <ReleaseButton
            unit={unit}
            accessibleName={`${t('groups:release')}: ${getPartName(type, unit)}`}
          />
        </PartLayout>
      ))}
      {holderId !== null && holderId !== userId && (
        <Button
          variant="tonal"
          size="small"
          icon={BellRing}
          label={t('remind')}
          accessibleName={`${t('remind')}: ${name}`}
          isBusy={reminder.isPending}
          isDisabled={reminder.isSuccess}
          onPress={() => reminder.mutate({ groupId, userId: holderId })}
        />
      )}
    </Card>
  );
}
