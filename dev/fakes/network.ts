import type { NetworkService } from '../../src/services/device';

export type FakeNetwork = NetworkService & { setOnline: (isOnline: boolean) => void };

export function createFakeNetwork(isInitiallyOnline = true): FakeNetwork {
  const listeners = new Set<() => void>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: () => isOnline,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline: value => {
      isOnline = value;
      listeners.forEach(listener => listener());
    },
  };
}
