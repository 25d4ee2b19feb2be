import type { ReactElement } from 'react';
import { IconBadge, type IconBadgeProps } from './IconBadge';
import { Tappable } from './Tappable';

type Props = IconBadgeProps & { label: string; onPress: () => void; isDisabled?: boolean };

export function IconButton({ label, onPress, isDisabled, ...badgeProps }: Props): ReactElement {
  return (
    <Tappable aria-label={label} disabled={isDisabled} onPress={onPress}>
      <IconBadge {...badgeProps} />
    </Tappable>
  );
}
