import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkService } from '../device';

export function createNetworkService(): NetworkService {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // The reachability probe polls a third-party host, which some networks block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) listeners.forEach(listener => listener());
  });
  // iOS reports no change that happened while the app was suspended.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return {
    isOnline: () => isOnline,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
