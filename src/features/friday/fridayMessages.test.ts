import { addDays } from '../dates/calendarDate';
import { isValidVerse } from '../quran/verses';
import { FRIDAY_MESSAGES, getFridayMessage } from './fridayMessages';

const FRIDAY = '2027-01-15';

test('only Friday has a message', () => {
  const week = Array.from({ length: 7 }, (_, index) => addDays('2027-01-11', index));
  expect(week.filter(getFridayMessage)).toEqual([FRIDAY]);
});

test('every message appears once before any repeats', () => {
  const messages = FRIDAY_MESSAGES.map((_, index) => getFridayMessage(addDays(FRIDAY, index * 7)));
  expect(new Set(messages)).toEqual(new Set(FRIDAY_MESSAGES));
});

test('every message refers to an existing verse', () => {
  expect(FRIDAY_MESSAGES.filter(message => !isValidVerse(message))).toEqual([]);
});
