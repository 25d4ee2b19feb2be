import { NOTIFICATION_SIGNAL } from '../features/alerts/alertSignal';

const ASR_TIME = Date.parse('2027-01-11T15:40+03:00');

let createI18n;
let describePlan;

// Hermes has no Intl.PluralRules.
beforeAll(async () => {
  delete Intl.PluralRules;
  ({ createI18n } = await import('./createI18n'));
  ({ describePlan } = await import('./describeAlert'));
});

function describeSubject(subject, language = 'en') {
  const [alert] = describePlan([{ id: 'id', timestamp: 0, signal: NOTIFICATION_SIGNAL, subject }], {
    t: createI18n(language).getFixedT(language, ['alerts', 'prayer']),
    locationName: 'İstanbul',
    timeFormat: { language, timeZone: 'Europe/Istanbul', uses24HourClock: true },
  });
  return alert;
}

const createAsr = minutesBefore => ({
  kind: 'prayer',
  name: 'asr',
  prayerTime: ASR_TIME,
  minutesBefore,
});
const createDue = (changes, daysBefore = 1) => ({
  kind: 'due',
  daysBefore,
  group: { id: 'family', title: 'Family', type: 'quran', remainingPageCount: 8, ...changes },
});

test('an alert on time says that it is time', () => {
  expect(describeSubject(createAsr(0)).title).toBe('Time for Asr');
});

test('an alert five minutes early says "in 5 minutes" and the prayer time', () => {
  expect(describeSubject(createAsr(5))).toMatchObject({
    title: 'Asr in 5 minutes',
    body: 'Begins at 15:40 · İstanbul',
  });
});

test.each([
  [2, 'بقيت دقيقتان على العصر'],
  [5, 'بقيت 5 دقائق على العصر'],
  [20, 'بقيت 20 دقيقة على العصر'],
])(
  'Arabic has its own form for %i minutes on an engine without Intl.PluralRules',
  (minutes, title) => {
    expect(describeSubject(createAsr(minutes), 'ar').title).toBe(title);
  },
);

test('a snoozed suhur alarm does not say that it is time for suhur', () => {
  const alert = describeSubject({ kind: 'suhur', imsakTime: ASR_TIME, minutesBefore: 15 });
  expect(alert.snoozedTitle).toBe('Suhur alarm');
});

test('the reading reminder opens the reader', () => {
  expect(describeSubject({ kind: 'reading' }).url).toBe('halqa://quran');
});

test('a due reminder opens its group', () => {
  expect(describeSubject(createDue()).url).toBe('halqa://groups/family');
});

test.each([
  ['quran', 1, 'Due tomorrow. You have 8 pages left.'],
  ['jawshan', 3, 'Due in 3 days. You have 8 sections left.'],
])('a due reminder of a %s group says what is left', (type, daysBefore, body) => {
  expect(describeSubject(createDue({ type }, daysBefore)).body).toBe(body);
});
