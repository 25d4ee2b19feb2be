import type { UnitStatus } from '../../features/groups/group';
import type { ColorName } from '../../theme/colors';

export const STATUS_COLORS: Record<UnitStatus, { fill: ColorName; content: ColorName }> = {
  free: { fill: 'section', content: 'textMuted' },
  taken: { fill: 'accentFill', content: 'onAccentFill' },
  done: { fill: 'brandFill', content: 'onBrandFill' },
};
