import fc from 'fast-check';
import { addDays } from '../dates/calendarDate';
import { ALERT_MODES, ALERT_NAMES, DEFAULT_ALERT_SETTINGS } from './alertSettings';
import { planAlerts } from './planAlerts';
import { getPlanCapacity } from './scheduledAlert';

const TODAY = '2027-01-11';
const TIMES = {
  tahajjud: '02:30',
  imsak: '06:40',
  fajr: '06:50',
  ishraq: '09:05',
  duha: '10:50',
  dhuhr: '13:15',
  asr: '15:40',
  maghrib: '18:00',
  awwabin: '18:15',
  isha: '19:25',
};
const OFF = { isEnabled: false, minutesBefore: 0, isRepeatedOnTime: false, mode: 'notification' };
const READING_AT_20 = { isEnabled: true, hour: 20, minute: 0 };
const SUHUR = { isEnabled: true, minutesBefore: 45 };
const FAMILY = {
  id: 'family',
  title: 'Family',
  type: 'quran',
  dueDate: '2027-01-15',
  remainingPageCount: 8,
};

/** On the phone's clock. */
const getTimestamp = (time, date = TODAY) => new Date(`${date}T${time}`).getTime();

function createDays(ramadanDates = []) {
  return Array.from({ length: 25 }, (_, index) => addDays(TODAY, index - 1)).map(date => ({
    date,
    isRamadan: ramadanDates.includes(date),
    ...Object.fromEntries(
      Object.entries(TIMES).map(([name, time]) => [name, getTimestamp(time, date)]),
    ),
  }));
}

/** Plans with only the given alerts on. */
function createPlan({ prayers = {}, settings = {}, ...input } = {}) {
  const getSetting = name => (prayers[name] ? { ...OFF, isEnabled: true, ...prayers[name] } : OFF);
  return planAlerts({
    now: getTimestamp('00:00'),
    days: createDays(),
    account: { lastReadingDate: null, dueGroups: [] },
    capacity: getPlanCapacity('android'),
    settings: {
      ...DEFAULT_ALERT_SETTINGS,
      ...settings,
      prayers: Object.fromEntries(ALERT_NAMES.map(name => [name, getSetting(name)])),
    },
    ...input,
  });
}

const enableAll = setting => Object.fromEntries(ALERT_NAMES.map(name => [name, setting]));
const listTimestamps = plan => plan.map(({ timestamp }) => timestamp);

describe('prayer alerts', () => {
  test('an early alert is planned at the prayer time minus its offset', () => {
    const [alert] = createPlan({ prayers: { asr: { minutesBefore: 15 } } });
    expect(alert.timestamp).toBe(getTimestamp('15:25'));
  });

  test.each([
    ['asr', 'adhan', { urgency: 'prayer', sound: 'asr' }],
    ['asr', 'notification', { urgency: 'prayer', sound: 'system' }],
    ['fajr', 'alarm', { urgency: 'alarm', sound: 'fajr' }],
    ['tahajjud', 'alarm', { urgency: 'alarm', sound: 'isha' }],
  ])('%s as %s has the signal %j', (name, mode, signal) => {
    expect(createPlan({ prayers: { [name]: { mode } } })[0].signal).toEqual(signal);
  });

  test('a repeated adhan alert plays the adhan only on time', () => {
    const prayers = { asr: { mode: 'adhan', minutesBefore: 10, isRepeatedOnTime: true } };
    expect(createPlan({ prayers }).slice(0, 2)).toMatchObject([
      { timestamp: getTimestamp('15:30'), signal: { sound: 'system' } },
      { timestamp: getTimestamp('15:40'), signal: { sound: 'asr' } },
    ]);
  });

  test('an alert without an offset is not repeated', () => {
    const plan = createPlan({ prayers: { asr: { isRepeatedOnTime: true } } });
    expect(plan[1].timestamp).toBe(getTimestamp('15:40', '2027-01-12'));
  });

  test('an alert that is due now is not planned again', () => {
    const [alert] = createPlan({ prayers: { asr: {} }, now: getTimestamp('15:40') });
    expect(alert.timestamp).toBe(getTimestamp('15:40', '2027-01-12'));
  });

  test("yesterday's Isha after midnight is planned", () => {
    const days = createDays();
    days[0].isha = getTimestamp('01:00');
    expect(createPlan({ prayers: { isha: {} }, days })[0].timestamp).toBe(getTimestamp('01:00'));
  });

  test('nothing is planned without a location', () => {
    expect(createPlan({ prayers: enableAll({}), days: [] })).toEqual([]);
  });
});

describe('Ramadan', () => {
  const planMaghrib = (setting, ramadanDate) =>
    createPlan({ prayers: { maghrib: setting }, days: createDays([ramadanDate]) });

  test.each([
    ['adhan', 'system'],
    ['alarm', 'tone'],
  ])('an early Maghrib %s plays the %s sound', (mode, sound) => {
    expect(planMaghrib({ mode, minutesBefore: 5 }, TODAY)[0].signal.sound).toBe(sound);
  });

  test.each([
    [-1, 'system'],
    [1, 'system'],
    [2, 'maghrib'],
  ])('an early Maghrib adhan %i days from Ramadan plays the %s sound', (dayCount, sound) => {
    const plan = planMaghrib({ mode: 'adhan', minutesBefore: 5 }, addDays(TODAY, dayCount));
    expect(plan[0].signal.sound).toBe(sound);
  });

  test.each([
    [20, 'system'],
    [15, 'isha'],
  ])('an Awwabin adhan %i minutes early plays the %s sound', (minutesBefore, sound) => {
    const prayers = { awwabin: { mode: 'adhan', minutesBefore } };
    expect(createPlan({ prayers, days: createDays([TODAY]) })[0].signal.sound).toBe(sound);
  });

  test('an early Asr adhan is unchanged', () => {
    const prayers = { asr: { mode: 'adhan', minutesBefore: 15 } };
    expect(createPlan({ prayers, days: createDays([TODAY]) })[0].signal.sound).toBe('asr');
  });

  test('the Maghrib adhan plays on time', () => {
    expect(planMaghrib({ mode: 'adhan' }, TODAY)[0].signal.sound).toBe('maghrib');
  });

  test('the suhur alarm is a tone before imsak, on days of fasting only', () => {
    const plan = createPlan({ settings: { suhur: SUHUR }, days: createDays(['2027-01-13']) });
    expect(plan).toMatchObject([
      {
        timestamp: getTimestamp('05:55', '2027-01-13'),
        signal: { urgency: 'alarm', sound: 'tone' },
      },
      { subject: { kind: 'refill' } },
    ]);
  });

  test('a suhur alarm set long before Ramadan leaves a refill notice', () => {
    expect(createPlan({ settings: { suhur: SUHUR } })).toMatchObject([
      { subject: { kind: 'refill' } },
    ]);
  });
});

describe('reminders', () => {
  test('the reading reminder is planned daily at the chosen time', () => {
    const plan = createPlan({ settings: { reading: READING_AT_20 } });
    expect(listTimestamps(plan).slice(0, 2)).toEqual([
      getTimestamp('20:00'),
      getTimestamp('20:00', '2027-01-12'),
    ]);
  });

  test('the reading reminder is skipped on a day already read', () => {
    const account = { lastReadingDate: TODAY, dueGroups: [] };
    const [alert] = createPlan({ settings: { reading: READING_AT_20 }, account });
    expect(alert.timestamp).toBe(getTimestamp('20:00', '2027-01-12'));
  });

  test('a due date is announced three days and one day before', () => {
    const plan = createPlan({ account: { lastReadingDate: null, dueGroups: [FAMILY] } });
    expect(listTimestamps(plan)).toEqual([
      getTimestamp('18:00', '2027-01-12'),
      getTimestamp('18:00', '2027-01-14'),
    ]);
  });

  test('due reminders can be turned off', () => {
    const account = { lastReadingDate: null, dueGroups: [FAMILY] };
    expect(createPlan({ account, settings: { isDueReminderEnabled: false } })).toEqual([]);
  });

  test('no reminder is planned while signed out', () => {
    expect(createPlan({ settings: { reading: READING_AT_20 }, account: null })).toEqual([]);
  });
});

describe('the trigger limit', () => {
  const everything = { prayers: enableAll({}), settings: { reading: READING_AT_20 } };

  test.each([
    ['android', 50],
    ['ios', 64],
  ])(
    'all nine alerts and the daily reminder fit on %s with the unplanned triggers',
    (platform, limit) => {
      expect(createPlan({ ...everything, capacity: getPlanCapacity(platform) })).toHaveLength(
        limit - 4,
      );
    },
  );

  test('the soonest alerts are kept', () => {
    const completePlan = createPlan({ ...everything, capacity: 1000 });
    expect(createPlan({ ...everything, capacity: 46 }).slice(0, 45)).toEqual(
      completePlan.slice(0, 45),
    );
  });

  test('the refill notice takes the time of the first alert left out', () => {
    const { timestamp } = createPlan({ ...everything, capacity: 1000 })[45];
    expect(createPlan({ ...everything, capacity: 46 })[45]).toMatchObject({
      timestamp,
      subject: { kind: 'refill' },
    });
  });

  test('any settings give future alerts in order, with distinct ids, within the capacity', () => {
    const setting = fc.record({
      isEnabled: fc.boolean(),
      isRepeatedOnTime: fc.boolean(),
      mode: fc.constantFrom(...ALERT_MODES),
      minutesBefore: fc.nat(12).map(step => step * 5),
    });
    const property = fc.property(
      fc.record(enableAll(setting)),
      fc.nat(86_399_999),
      (prayers, elapsedMs) => {
        const now = getTimestamp('00:00') + elapsedMs;
        const plan = createPlan({
          prayers,
          now,
          settings: { reading: READING_AT_20, suhur: SUHUR },
          days: createDays([TODAY]),
        });
        const timestamps = listTimestamps(plan);
        expect(timestamps).toEqual(timestamps.filter(time => time > now).sort((a, b) => a - b));
        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
        expect(plan.length).toBeLessThanOrEqual(getPlanCapacity('android'));
      },
    );
    fc.assert(property, { seed: 9 });
  });
});
