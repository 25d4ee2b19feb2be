import { getRamadanStatus, type RamadanStatus } from '../features/ramadan/ramadan';
import { usePrayerStore } from '../store/prayerStore';
import { useLocationToday } from './useLocationToday';

/** The days until Ramadan, its day number or Eid. It needs no location. */
export function useRamadanStatus(): RamadanStatus {
  const hijriOffset = usePrayerStore(state => state.settings.hijriOffset);
  return getRamadanStatus(useLocationToday(), hijriOffset);
}
