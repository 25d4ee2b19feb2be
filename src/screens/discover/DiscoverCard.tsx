import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import { SegmentRing } from '../../components/atoms/SegmentRing';
import { ButtonRow } from '../../components/molecules/ButtonRow';
import type { Group } from '../../features/groups/group';
import { listIndexFractions } from '../../features/groups/indexProgress';
import { calculatePercent } from '../../features/groups/unitProgress';
import { useGroupText } from '../../hooks/useGroupText';
import { useTheme } from '../../theme/useTheme';

type Props = {
  group: Group;
  isMember: boolean;
  isJoining: boolean;
  onJoin: (input: { groupId: string }) => void;
};

export const DiscoverCard = memo(function DiscoverCard(props: Props): ReactElement {
  const { group, isMember, isJoining, onJoin } = props;
  const { id: groupId, title } = group;
  const { t } = useTranslation(['discover', 'groups', 'common']);
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { getFreeText } = useGroupText();
  const percent = t('common:percent', { percent: calculatePercent(group) });
  const typeName = t(`groups:${group.type}Type`);
  const members = t('groups:memberCount', { count: group.memberCount });

  return (
    <Card>
      <Row gap="md">
        {!isLargeText && (
          <SegmentRing size={72} segments={listIndexFractions(group)}>
            <AppText variant="captionStrong" color="brand" maxScale={1}>
              {percent}
            </AppText>
          </SegmentRing>
        )}
        <Column isFlexible gap="xxs">
          <AppText variant="subtitle">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {isLargeText ? `${typeName} · ${percent}\n${members}` : `${typeName} · ${members}`}
          </AppText>
          <AppText variant="captionStrong" color="accent">
            {getFreeText(group)}
          </AppText>
        </Column>
      </Row>
      {isMember ? (
        <Button
          variant="tonal"
          size="small"
          label={t('groups:openGroup')}
          accessibleName={t('openGroup', { title })}
          onPress={() => navigation.navigate('Group', { groupId })}
        />
      ) : (
        <ButtonRow
          buttons={[
            {
              label: t('details'),
              accessibleName: t('detailsOf', { title }),
              onPress: () => navigation.navigate('PublicGroup', { group }),
            },
            {
              variant: 'primary',
              label: t('groups:join'),
              accessibleName: t('joinGroup', { title }),
              isBusy: isJoining,
              onPress: () => onJoin({ groupId }),
            },
          ]}
        />
      )}
    </Card>
  );
});
