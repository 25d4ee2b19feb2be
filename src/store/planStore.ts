import { z } from 'zod';
import { readingPlanSchema, type ReadingPlan } from '../features/habits/readingPlan';
import { createPersistedStore } from './createPersistedStore';

/** The document `preferences/plan`. With `updatedAt` alone it means "no plan", which also syncs. */
export const planStateSchema = z.union([
  readingPlanSchema.extend({ updatedAt: z.int() }),
  z.object({ updatedAt: z.int() }),
]);

export type PlanState = z.infer<typeof planStateSchema>;

export const usePlanStore = createPersistedStore<PlanState>(
  { key: 'plan', version: 1, schema: planStateSchema },
  { updatedAt: 0 },
);

export function selectPlan(state: PlanState): ReadingPlan | null {
  return 'endDate' in state ? state : null;
}

/** `updatedAt` always rises, so that the change wins over a copy from a phone with a fast clock. */
export function savePlan(plan: ReadingPlan | null, now: number): void {
  usePlanStore.setState(
    state => ({ ...plan, updatedAt: Math.max(now, state.updatedAt + 1) }),
    true,
  );
}
