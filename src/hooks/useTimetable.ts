import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DateRange, Timetable } from '../features/prayerTimes/timetable';
import { loadTimetable, loadUpcomingTimetable } from '../services/prayerTimetable';
import { usePrayerStore } from '../store/prayerStore';
import { useLocationToday } from './useLocationToday';
import { useServices } from './useServices';

/** Yesterday and at least 7 days from today. The data is undefined while there is no location. */
export function useUpcomingTimetable(): UseQueryResult<Timetable> {
  const services = useServices();
  const location = usePrayerStore(state => state.location);
  const settings = usePrayerStore(state => state.settings);
  const today = useLocationToday();
  return useQuery({
    queryKey: ['upcomingTimetable', location, settings, today],
    queryFn: location ? () => loadUpcomingTimetable(services, { location, settings }) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/** The days of `range`. The data is undefined while there is no location. */
export function useTimetable(range: DateRange): UseQueryResult<Timetable> {
  const { content } = useServices();
  const location = usePrayerStore(state => state.location);
  const settings = usePrayerStore(state => state.settings);
  return useQuery({
    queryKey: ['timetable', location, settings, range],
    queryFn: location ? () => loadTimetable(content, { location, settings }, range) : skipToken,
    staleTime: Infinity,
  });
}
