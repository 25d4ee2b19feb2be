import type { TimeFormat } from '../i18n/formatZonedTime';
import { useTheme } from '../theme/useTheme';
import { useDisplayZone } from './useDisplayZone';
import { useServices } from './useServices';

/** The user's language and clock style, for `formatZonedTime` in `timeZone`. */
export function useTimeFormat(timeZone: string): TimeFormat {
  const { language } = useTheme();
  const { locale } = useServices();
  return {
    timeZone: useDisplayZone(timeZone),
    language,
    uses24HourClock: locale.uses24HourClock(),
  };
}
