import { renderHook } from '@testing-library/react-native';
import { createPlan } from '../features/habits/readingPlan';
import { savePlan, selectPlan, usePlanStore } from '../store/planStore';
import { useOnPageRead } from './useOnPageRead';
import { ServicesContext } from './useServices';

const NOW = new Date(2027, 0, 11, 12).getTime();

function readPages(...pages) {
  const wrapper = ({ children }) => (
    <ServicesContext value={{ clock: { now: () => NOW } }}>{children}</ServicesContext>
  );
  const onPageRead = renderHook(useOnPageRead, { wrapper }).result.current;
  pages.forEach(page => onPageRead(page));
  return selectPlan(usePlanStore.getState());
}

beforeEach(() => savePlan(createPlan(10, '2027-01-11', '2027-02-09'), NOW));

test('reading the next pages in order advances the plan', () => {
  expect(readPages(10, 11).nextPage).toBe(12);
});

test('a page that is read twice advances the plan once', () => {
  expect(readPages(10, 10).nextPage).toBe(11);
});

test('reading elsewhere skips no page of the plan', () => {
  expect(readPages(12, 300).nextPage).toBe(10);
});

test('reading does not restore an ended plan', () => {
  savePlan(null, NOW);
  expect(readPages(10)).toBeNull();
});
