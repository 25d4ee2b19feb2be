import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Keeps the display on while the calling screen is focused and `isEnabled` is true. */
export function useKeepAwake(isEnabled = true): void {
  const { display } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      display.setKeepAwake(true);
      return () => display.setKeepAwake(false);
    }, [display, isEnabled]),
  );
}
