import { renderHook } from '@testing-library/react-native';
import { createPlan } from '../features/habits/readingPlan';
import { savePlan, selectPlan, usePlanStore } from '../store/planStore';
import { useOnPageRead, useOnPageUndone } from './useOnPageRead';
import { ServicesContext } from './useServices';

const NOW = new Date(2027, 0, 11, 12).getTime();

const wrapper = ({ children }) => (
  <ServicesContext value={{ clock: { now: () => NOW } }}>{children}</ServicesContext>
);

function readPages(...pages) {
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

test.each([
  ['the last page read moves the plan back', [10, 11], 11, 11],
  ['another page leaves the plan', [10, 11], 300, 12],
  ['the page before its start leaves the plan', [], 9, 10],
])('an undo of %s', (_, pagesRead, undonePage, expectedPage) => {
  readPages(...pagesRead);
  renderHook(useOnPageUndone, { wrapper }).result.current(undonePage);
  expect(selectPlan(usePlanStore.getState()).nextPage).toBe(expectedPage);
});
