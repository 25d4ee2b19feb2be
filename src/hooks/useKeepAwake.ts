import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { display } = useServices();
  useFocusEffect(
    useCallback(() => {
      display.setKeepAwake(true);
      return () => display.setKeepAwake(false);
    }, [display]),
  );
}
