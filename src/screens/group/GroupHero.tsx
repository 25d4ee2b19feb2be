import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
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

const MAX_DETAIL_SCALE = 1.5;
/** The ring with its gap and the paddings of the screen and the card. */
const RING_ROW_WIDTH = 224;
const MIN_TEXT_WIDTH = 125;

/** Where the text does not fit beside the ring, the percent replaces the ring. */
export function GroupHero({ group, indexes, pagesRead }: Props): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { fontScale } = useTheme();
  const hasRing = useWindowDimensions().width >= RING_ROW_WIDTH + MIN_TEXT_WIDTH * fontScale;
  const { getDueText } = useGroupText();
  const today = useToday();
  const progress = { pagesRead, totalPages: group.totalPages };
  const percent = calculatePercent(progress);
  const activeLabel = group.dueDate ? getDueText(group.dueDate, today) : t(`${group.type}Type`);

  return (
    <HeroCard>
      <Row gap="md">
        {hasRing && (
          <PercentRing
            percent={percent}
            segments={indexes.map(({ fraction, status }) => ({
              fraction,
              isTaken: status === 'taken',
            }))}
          />
        )}
        <Column isFlexible>
          <AppText variant="label" color="heroAccent" maxScale={MAX_DETAIL_SCALE}>
            {group.status === 'completed' ? t(`${group.type}Complete`) : activeLabel}
          </AppText>
          {!hasRing && (
            <AppText variant="headline" color="onHero">
              {t('common:percent', { percent })}
            </AppText>
          )}
          <AppText variant="title" color="onHero">
            {t('progress', progress)}
          </AppText>
          <AppText variant="caption" color="onHeroMuted" maxScale={MAX_DETAIL_SCALE}>
            {t(`${group.type}Read`)}
          </AppText>
          <AppText variant="caption" color="onHeroMuted" maxScale={MAX_DETAIL_SCALE}>
            {t('createdBy', { name: group.creatorName })}
          </AppText>
          <MemberAvatars group={group} />
        </Column>
      </Row>
    </HeroCard>
  );
}
