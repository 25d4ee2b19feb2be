import { useCallback } from 'react';
import { toLocalDate } from '../features/dates/calendarDate';
import { advancePlan, undoPlanPage } from '../features/habits/readingPlan';
import { savePlan, selectPlan, usePlanStore } from '../store/planStore';
import { useServices } from './useServices';

/**
 * Returns the stable function that the reader calls for each page that counts as read. It logs
 * nothing. Only the plan's next page advances the plan, so reading elsewhere skips no page.
 */
export function useOnPageRead(): (page: number) => void {
  const { clock } = useServices();
  return useCallback(
    page => {
      const plan = selectPlan(usePlanStore.getState());
      if (plan?.nextPage !== page) return;
      savePlan(advancePlan(plan, 1, toLocalDate(clock.now())), clock.now());
    },
    [clock],
  );
}

/** Returns the function that the reader calls for a page whose log the user has undone. */
export function useOnPageUndone(): (page: number) => void {
  const { clock } = useServices();
  return page => {
    const plan = selectPlan(usePlanStore.getState());
    const changedPlan = plan && undoPlanPage(plan, page);
    if (changedPlan !== plan) savePlan(changedPlan, clock.now());
  };
}
