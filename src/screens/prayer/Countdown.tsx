import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../../components/atoms/AppText';
import { formatCountdown } from '../../features/prayerTimes/currentPrayer';
import { useClockTime } from '../../hooks/useClockTime';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

const SECOND_MS = 1000;

type Props = Pick<AppTextProps, 'variant' | 'color' | 'maxScale' | 'style'> & {
  targetTime: number;
  /** Puts the figure into a phrase. */
  getText?: (countdown: string) => string;
};

/** The only component that renders every second, and only while its screen is visible. */
export function Countdown({ targetTime, getText = String, ...textProps }: Props): ReactElement {
  const isVisible = useIsScreenVisible();
  const now = useClockTime(time => (isVisible ? time - (time % SECOND_MS) + SECOND_MS : undefined));
  return (
    <AppText {...textProps} role="timer" isTabular>
      {getText(formatCountdown(targetTime - now))}
    </AppText>
  );
}
