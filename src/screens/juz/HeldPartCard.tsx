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
import { ReleaseButton } from './ReleaseButton';

/** A part's reader and progress. The creator can release it until it is finished. */
export const HeldPartCard = memo(function HeldPartCard({ group, unit }: MyPart): ReactElement {
  const { t } = useTranslation('groups');
  const { getPartName, getPagesName, getVersesName } = useGroupText();
  const canRelease = group.creatorId === useSession().userId && unit.status === 'taken';
  const name = getReaderName(unit) ?? t('formerMember');
  const count = countPages(unit);
  const progress =
    unit.status === 'done' ? t('done') : t('pageProgress', { pagesRead: unit.pagesRead, count });

  return (
    <Card fill="section">
      <Row>
        <Avatar name={name} />
        <Column isFlexible gap="xxs">
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {group.type === 'quran'
              ? `${getPagesName(unit)} · ${progress}\n${getVersesName(unit)}`
              : t(unit.status)}
          </AppText>
          <ProgressBar fraction={unit.pagesRead / count} />
        </Column>
        {unit.status === 'done' && (
          <IconBadge icon={Check} fill="brandFill" color="onBrandFill" size={32} />
        )}
      </Row>
      {canRelease && (
        <ReleaseButton
          unit={unit}
          accessibleName={`${t('release')}: ${getPartName(group.type, unit)}`}
        />
      )}
    </Card>
  );
});
