import type { UseQueryResult } from '@tanstack/react-query';
import {
  jawshanProgressSchema,
  mergeProgress,
  type JawshanProgress,
} from '../features/jawshan/jawshanProgress';
import type { JawshanLine } from '../features/jawshan/jawshanText';
import { loadJawshanPreviews, loadJawshanSection } from '../services/jawshanContent';
import { useJawshanProgressStore } from '../store/jawshanStore';
import { useContentQuery } from './useContentQuery';
import { usePreferenceSync, type SyncedPreference } from './usePreferenceSync';

const JAWSHAN_PREFERENCE: SyncedPreference<JawshanProgress> = {
  name: 'jawshan',
  store: useJawshanProgressStore,
  schema: jawshanProgressSchema,
  merge: mergeProgress,
};

export function useJawshanSync(): void {
  usePreferenceSync(JAWSHAN_PREFERENCE);
}

export function useJawshanSection(section: number): UseQueryResult<JawshanLine[]> {
  return useContentQuery(['jawshan', section], content => loadJawshanSection(content, section));
}

export function useJawshanPreviews(): UseQueryResult<JawshanLine[]> {
  return useContentQuery(['jawshanPreviews'], loadJawshanPreviews);
}
