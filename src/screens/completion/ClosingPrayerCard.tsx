import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import type { Group } from '../../features/groups/group';
import { FINAL_PRAYER_SECTION } from '../../features/jawshan/jawshanText';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../theme/useTheme';

export function ClosingPrayerCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation(['groups', 'groupTools']);
  const navigation = useNavigation();
  const { userId } = useSession();
  const { isLargeText } = useTheme();
  const name = group.closingHolderName ?? t('formerMember');
  const isHolder = group.closingHolderId === userId;
  const canHandOver = (isHolder || group.creatorId === userId) && group.memberCount > 1;

  function openPrayer(): void {
    if (group.type === 'quran') navigation.navigate('ClosingPrayer', { groupId: group.id });
    else
      navigation.navigate('JawshanSection', { section: FINAL_PRAYER_SECTION, groupId: group.id });
  }

  return (
    <Card fill="heroOverlay">
      <Row>
        {!isLargeText && <Avatar name={name} size={48} />}
        <Column isFlexible>
          <AppText variant="label" color="heroAccent">
            {t('closingPrayer')}
          </AppText>
          <AppText variant="title" color="onHero">
            {isHolder ? t('closingIsYours', { name }) : name}
          </AppText>
        </Column>
      </Row>
      <Button variant="accent" label={t('groupTools:readClosingPrayer')} onPress={openPrayer} />
      {canHandOver && (
        <Button
          variant="onHero"
          label={t('handOver')}
          onPress={() => navigation.navigate('HandOver', { groupId: group.id })}
        />
      )}
    </Card>
  );
}
