import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Row } from '../../components/atoms/Row';
import { getReaderName } from '../../features/groups/indexProgress';
import type { MyPart } from '../../features/groups/myParts';
import { countPages } from '../../features/groups/unitProgress';
import { useGroupText } from '../../hooks/useGroupText';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../theme/useTheme';
import { HeldPartMenu } from './HeldPartMenu';
import { PartMenuButton } from './PartMenuButton';

/** A part's reader and progress. The creator has a menu for it until it is finished. */
export const HeldPartCard = memo(function HeldPartCard({ group, unit }: MyPart): ReactElement {
  const { t } = useTranslation('groups');
  const { isLargeText } = useTheme();
  const { getPartName, getPagesName, getVersesName } = useGroupText();
  const isCreator = group.creatorId === useSession().userId;
  const isDone = unit.status === 'done';
  const name = getReaderName(unit) ?? t('formerMember');
  const partName = getPartName(group.type, unit);
  const count = countPages(unit);
  const progress = isDone ? t('done') : t('pageProgress', { pagesRead: unit.pagesRead, count });

  return (
    <Card fill="section">
      <Row>
        {!isLargeText && <Avatar name={name} />}
        <Column isFlexible>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textMuted" maxScale={1.6}>
            {group.type === 'quran'
              ? `${getPagesName(unit)}\n${getVersesName(unit)}`
              : t(unit.status)}
          </AppText>
        </Column>
        {isDone && <IconBadge icon={Check} fill="brandFill" color="onBrandFill" size={32} />}
        {!isDone && isCreator && (
          <PartMenuButton partName={partName}>
            {menu => <HeldPartMenu unit={unit} partName={partName} menu={menu} />}
          </PartMenuButton>
        )}
      </Row>
      {group.type === 'quran' && (
        <Row>
          <Column isFlexible>
            <ProgressBar fraction={unit.pagesRead / count} />
          </Column>
          <AppText variant="captionStrong" color="brand" maxScale={1.4}>
            {progress}
          </AppText>
        </Row>
      )}
    </Card>
  );
});
