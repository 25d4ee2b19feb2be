import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { Icon } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';
import { Tappable, type TappableProps } from '../atoms/Tappable';

export type ListRowProps = Pick<TappableProps, 'role' | 'aria-checked'> & {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Defaults to a chevron in a row that can be pressed; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
};

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, leading, trailing, isDestructive, onPress, ...roleProps } = props;
  const { isLargeText } = useTheme();
  const content = (
    <>
      {icon && !isLargeText && (
        <IconBadge icon={icon} fill="background" color={isDestructive ? 'danger' : 'brand'} />
      )}
      {leading}
      <Column isFlexible>
        <AppText variant="bodyStrong" maxScale={1.7} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" maxScale={1.7} color="textMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} color="textMuted" size={20} isDirectional />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Tappable {...roleProps} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: spacing.xs,
  },
});
