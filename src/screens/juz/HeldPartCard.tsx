import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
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

/** A part's reader and progress, without controls. */
export function HeldPartCard({ group, unit }: MyPart): ReactElement {
  const { t } = useTranslation('groups');
  const { getPagesName, getVersesName } = useGroupText();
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
    </Card>
  );
}
