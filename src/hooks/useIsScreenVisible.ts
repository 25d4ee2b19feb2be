import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAlarmScreenStore } from '../store/alarmScreenStore';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while another screen, a tab or the alarm covers this one, or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isAlarmOpen = useAlarmScreenStore(state => state.isOpen);
  return useIsFocused() && appState !== 'background' && !isAlarmOpen;
}
