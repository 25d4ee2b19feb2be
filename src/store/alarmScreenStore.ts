import { create } from 'zustand';

/**
 * Whether Android's alarm screen is open. It shares the app's JavaScript runtime, so `AppState`
 * is 'active' then, although the app's own screens are hidden.
 */
export const useAlarmScreenStore = create(() => ({ isOpen: false }));

/** Marks the alarm screen as open until the result is called. */
export function markAlarmScreenOpen(): () => void {
  useAlarmScreenStore.setState({ isOpen: true });
  return () => useAlarmScreenStore.setState({ isOpen: false });
}
