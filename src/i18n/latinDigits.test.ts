import { formatDate } from './formatDate';
import { formatZonedTime } from './formatZonedTime';

const { DateTimeFormat } = Intl;

// Hermes on iOS discards `nu-latn` and uses the system's digits for Arabic.
beforeEach(() => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale.replace('nu-latn', 'nu-arab'), options),
    );
});
afterEach(() => jest.restoreAllMocks());

test('an Arabic date has Latin digits when the engine formats Arabic-Indic ones', () => {
  expect(formatDate('2027-01-10', 'full', 'ar')).toBe('10 يناير 2027');
});

test('an Arabic time has Latin digits when the engine formats Arabic-Indic ones', () => {
  const format = { timeZone: 'UTC', language: 'ar', uses24HourClock: false };
  expect(formatZonedTime(Date.parse('2027-01-10T15:40Z'), format)).toMatch(/^3:40\sم$/);
});
