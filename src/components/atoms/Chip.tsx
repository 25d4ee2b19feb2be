import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

type Props = {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  fill?: ColorName;
  color?: ColorName;
};

export function Chip({
  label,
  icon,
  trailingIcon,
  fill = 'section',
  color = 'text',
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} color={color} size={15} />}
      <AppText variant="captionStrong" maxScale={1.3} color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={15} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: radius.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
