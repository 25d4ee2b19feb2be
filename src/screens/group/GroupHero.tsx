import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/molecules/HeroCard';
import { PercentRing } from '../../components/molecules/PercentRing';
import type { Group } from '../../features/groups/group';
import type { IndexProgress } from '../../features/groups/indexProgress';
import { calculatePercent } from '../../features/groups/unitProgress';
import { useGroupText } from '../../hooks/useGroupText';
import { useToday } from '../../hooks/useToday';
import { useTheme } from '../../theme/useTheme';
import { MemberAvatars } from './MemberAvatars';

type Props = { group: Group; indexes: IndexProgress[]; pagesRead: number };

export function GroupHero({ group, indexes, pagesRead }: Props): ReactElement {
  const { t } = useTranslation('groups');
  const { isLargeText } = useTheme();
  const { getDueText } = useGroupText();
  const today = useToday();
  const progress = { pagesRead, totalPages: group.totalPages };
  const activeLabel = group.dueDate ? getDueText(group.dueDate, today) : t(`${group.type}Type`);

  return (
    <HeroCard>
      <Row gap="md" style={isLargeText && styles.stacked}>
        <PercentRing
          percent={calculatePercent(progress)}
          segments={indexes.map(({ fraction, status }) => ({
            fraction,
            isTaken: status === 'taken',
          }))}
        />
        <Column isFlexible={!isLargeText}>
          <AppText variant="label" color="heroAccent">
            {group.status === 'completed' ? t(`${group.type}Complete`) : activeLabel}
          </AppText>
          <AppText variant="title" color="onHero">
            {t('progress', progress)}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {t(`${group.type}Read`)}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {t('createdBy', { name: group.creatorName })}
          </AppText>
          <MemberAvatars group={group} />
        </Column>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});
