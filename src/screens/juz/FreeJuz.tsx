import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Row } from '../../components/atoms/Row';
import type { MyPart } from '../../features/groups/myParts';
import { useTheme } from '../../theme/useTheme';
import { FreePartTools } from './FreePartTools';
import { TakeButton } from './TakeButton';

/** A juz or section that is one free part. Take is the screen's main action. */
export function FreeJuz(part: MyPart): ReactElement {
  const { t } = useTranslation('groups');
  const { isLargeText } = useTheme();
  return (
    <>
      <Card>
        <Row>
          {!isLargeText && <IconBadge icon={Plus} fill="track" />}
          <Column isFlexible>
            <AppText variant="bodyStrong">{t('free')}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('freeHint')}
            </AppText>
          </Column>
        </Row>
        <TakeButton {...part} size="large" />
      </Card>
      <FreePartTools {...part} />
    </>
  );
}
