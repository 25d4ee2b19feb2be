import fc from 'fast-check';
import { addDays } from '../dates/calendarDate';
import {
  advancePlan,
  countDailyPages,
  createPlan,
  getPlanStatus,
  revisePlan,
  wasPlanFinishedBefore,
} from './readingPlan';

const FIRST_DATE = '2027-02-08';
const SECOND_DATE = '2027-02-09';
const PLAN = createPlan(1, FIRST_DATE, addDays(FIRST_DATE, 29));

test('30 days start with pages 1 to 21', () => {
  expect(getPlanStatus(PLAN, FIRST_DATE).target).toEqual({
    startPage: 1,
    endPage: 21,
    pageCount: 21,
    pagesRead: 0,
  });
});

test("the day's target stays fixed while its pages are read", () => {
  const plan = advancePlan(advancePlan(PLAN, 5, SECOND_DATE), 15, SECOND_DATE);
  expect(getPlanStatus(plan, SECOND_DATE).target).toMatchObject({ endPage: 21, pagesRead: 20 });
});

test('missed days are spread over the remaining days', () => {
  expect(getPlanStatus(PLAN, addDays(FIRST_DATE, 10)).target.pageCount).toBe(31);
});

test('reading ahead lowers the later targets', () => {
  const plan = advancePlan(PLAN, 314, FIRST_DATE);
  expect(getPlanStatus(plan, SECOND_DATE).target).toMatchObject({ startPage: 315, pageCount: 10 });
});

test("travel to an earlier date keeps the day's progress", () => {
  const plan = advancePlan(PLAN, 5, SECOND_DATE);
  expect(getPlanStatus(plan, FIRST_DATE)).toEqual(getPlanStatus(plan, SECOND_DATE));
});

test('an unfinished plan is overdue after its last day', () => {
  expect(getPlanStatus(PLAN, addDays(PLAN.endDate, 1)).type).toBe('overdue');
});

test('a plan does not advance past the last page', () => {
  const plan = advancePlan(advancePlan(PLAN, 700, FIRST_DATE), 1, SECOND_DATE);
  expect(plan).toMatchObject({ startPage: 1, nextPage: 605 });
});

test('a plan counts as finished before a date from the day after its last page', () => {
  const plan = advancePlan(PLAN, 604, SECOND_DATE);
  expect(wasPlanFinishedBefore(plan, SECOND_DATE)).toBe(false);
  expect(wasPlanFinishedBefore(plan, addDays(SECOND_DATE, 1))).toBe(true);
});

test("a new end date keeps the day's progress", () => {
  const changes = { nextPage: 6, endDate: '2027-06-01' };
  const plan = revisePlan(advancePlan(PLAN, 5, FIRST_DATE), changes, FIRST_DATE);
  expect(getPlanStatus(plan, FIRST_DATE).target).toMatchObject({ pageCount: 6, pagesRead: 5 });
});

test("the daily pages of a revised plan include today's read pages", () => {
  const plan = advancePlan(createPlan(585, FIRST_DATE, SECOND_DATE), 10, FIRST_DATE);
  const changes = { nextPage: plan.nextPage, endDate: SECOND_DATE };
  expect(countDailyPages(revisePlan(plan, changes, FIRST_DATE))).toBe(10);
});

test('a corrected page restarts the day there', () => {
  const plan = revisePlan(PLAN, { nextPage: 305, endDate: PLAN.endDate }, FIRST_DATE);
  expect(getPlanStatus(plan, FIRST_DATE).target).toMatchObject({ startPage: 305, pagesRead: 0 });
});

test('reading every target finishes the Quran by the end date', () => {
  const startPages = fc.integer({ min: 1, max: 604 });
  fc.assert(
    fc.property(startPages, fc.integer({ min: 0, max: 800 }), (startPage, dayCount) => {
      let plan = createPlan(startPage, FIRST_DATE, addDays(FIRST_DATE, dayCount));
      for (let date = FIRST_DATE; date <= plan.endDate; date = addDays(date, 1)) {
        plan = advancePlan(plan, getPlanStatus(plan, date).target?.pageCount ?? 0, date);
      }
      expect(getPlanStatus(plan, plan.endDate).type).toBe('finished');
    }),
    { seed: 30 },
  );
});
