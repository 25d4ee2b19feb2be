import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import type { MyPart } from '../../features/groups/myParts';
import { countPages } from '../../features/groups/unitProgress';
import { useGroupText } from '../../hooks/useGroupText';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../theme/useTheme';
import { FreePartTools } from './FreePartTools';
import { PartMenuButton } from './PartMenuButton';
import { TakeButton } from './TakeButton';

/** A free page range of a juz that has several parts. */
export const FreePartCard = memo(function FreePartCard({ group, unit }: MyPart): ReactElement {
  const { t } = useTranslation('groups');
  const { isLargeText } = useTheme();
  const { getPartName, getPagesName, getVersesName } = useGroupText();
  const hasTools = group.creatorId === useSession().userId || countPages(unit) > 1;
  const takeButton = <TakeButton group={group} unit={unit} size="small" />;

  return (
    <Card fill="section">
      <Row gap="xs">
        <Column isFlexible>
          <AppText variant="bodyStrong">{t('free')}</AppText>
          <AppText variant="caption" color="textMuted" maxScale={1.6}>
            {`${getPagesName(unit)}\n${getVersesName(unit)}`}
          </AppText>
        </Column>
        {!isLargeText && takeButton}
        {hasTools && (
          <PartMenuButton partName={getPartName(group.type, unit)}>
            {menu => <FreePartTools group={group} unit={unit} menu={menu} />}
          </PartMenuButton>
        )}
      </Row>
      {isLargeText && takeButton}
    </Card>
  );
});
