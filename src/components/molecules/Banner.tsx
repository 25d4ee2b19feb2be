import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Card } from '../atoms/Card';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';

const TONES = {
  info: { fill: 'section', color: 'text', icon: Info },
  warning: { fill: 'accentFill', color: 'onAccentFill', icon: Info },
  error: { fill: 'dangerSoft', color: 'danger', icon: CircleAlert },
} satisfies Record<string, { fill: ColorName; color: ColorName; icon: LucideIcon }>;

type Props = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
};

export function Banner({ message, tone = 'info', icon, action }: Props): ReactElement {
  const { isLargeText } = useTheme();
  const { fill, color, icon: toneIcon } = TONES[tone];
  useErrorAnnouncement(tone === 'error' ? message : undefined);
  return (
    <Card fill={fill} style={styles.banner}>
      <Row>
        {!isLargeText && <Icon icon={icon ?? toneIcon} color={color} size={20} />}
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          maxScale={1.6}
          color={color}
          style={styles.message}
        >
          {message}
        </AppText>
      </Row>
      {action && <Button {...action} size="small" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.md, paddingVertical: spacing.sm },
  message: { flex: 1 },
});
