import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SCREEN_PADDING, spacing } from '../../theme/spacing';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';

export type ScreenHeaderProps = { title?: string; subtitle?: string; actions?: ReactNode };

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton icon={ChevronLeft} isDirectional label={t('back')} onPress={navigation.goBack} />
      <Column isFlexible>
        {!!title && (
          <AppText role="heading" variant="subtitle" color="brand" numberOfLines={2} maxScale={1.3}>
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText variant="caption" color="textMuted" numberOfLines={1} maxScale={1.3}>
            {subtitle}
          </AppText>
        )}
      </Column>
      <Row gap="xs">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.xs },
});
