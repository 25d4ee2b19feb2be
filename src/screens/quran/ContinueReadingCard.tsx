import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { Icon } from '../../components/atoms/Icon';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Row } from '../../components/atoms/Row';
import { useQuranNames } from '../../hooks/useQuranNames';
import { usePositionStore } from '../../store/positionStore';
import { useTheme } from '../../theme/useTheme';

/** Opens the reader at the saved position. It loads no Quran text. */
export function ContinueReadingCard(): ReactElement {
  const { t } = useTranslation('quran');
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const position = usePositionStore();
  const { getVerseName, getPageLocation } = useQuranNames();
  return (
    <Card onPress={() => navigation.navigate('Reader')}>
      <Row>
        {!isLargeText && <IconBadge icon={BookOpen} />}
        <Column isFlexible>
          <AppText variant="label" color="accent">
            {t(position.updatedAt === 0 ? 'startReading' : 'continueReading')}
          </AppText>
          <AppText variant="subtitle">{getVerseName(position)}</AppText>
          <AppText variant="caption" color="textMuted">
            {getPageLocation(position.page)}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} color="textMuted" size={20} isDirectional />
      </Row>
    </Card>
  );
}
