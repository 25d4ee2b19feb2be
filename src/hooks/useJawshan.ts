import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { jawshanProgressSchema, type JawshanProgress } from '../features/jawshan/jawshanProgress';
import type { JawshanLine } from '../features/jawshan/jawshanText';
import { loadJawshanPreviews, loadJawshanSection } from '../services/jawshanContent';
import { useJawshanProgressStore } from '../store/jawshanStore';
import { usePreferenceSync, type SyncedPreference } from './usePreferenceSync';
import { useServices } from './useServices';

const JAWSHAN_PREFERENCE: SyncedPreference<JawshanProgress> = {
  name: 'jawshan',
  store: useJawshanProgressStore,
  schema: jawshanProgressSchema,
};

export function useJawshanSync(): void {
  usePreferenceSync(JAWSHAN_PREFERENCE);
}

export function useJawshanSection(section: number): UseQueryResult<JawshanLine[]> {
  const { content } = useServices();
  return useQuery({
    queryKey: ['jawshan', section],
    queryFn: () => loadJawshanSection(content, section),
    staleTime: Infinity,
  });
}

export function useJawshanPreviews(): UseQueryResult<JawshanLine[]> {
  const { content } = useServices();
  return useQuery({
    queryKey: ['jawshan', 'previews'],
    queryFn: () => loadJawshanPreviews(content),
    staleTime: Infinity,
  });
}
