import { planStateSchema, usePlanStore, type PlanState } from '../store/planStore';
import { usePreferenceSync, type SyncedPreference } from './usePreferenceSync';

const PLAN_PREFERENCE: SyncedPreference<PlanState> = {
  name: 'plan',
  store: usePlanStore,
  schema: planStateSchema,
};

export function usePlanSync(): void {
  usePreferenceSync(PLAN_PREFERENCE);
}
