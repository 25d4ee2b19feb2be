import { useEffect, useState } from 'react';
import type { Services } from '../services/services';
import { loadDeviceStores } from '../store/loadDeviceStores';

export function useDeviceStoresLoaded({ storage }: Services): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => void loadDeviceStores(storage).then(() => setIsLoaded(true)), [storage]);
  return isLoaded;
}
