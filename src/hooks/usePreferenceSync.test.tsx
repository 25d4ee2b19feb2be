import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { createFakeNetwork } from '../../dev/fakes/network';
import { AppError } from '../features/errors/AppError';
import {
  changeMarks,
  EMPTY_MARK_SET,
  listMarks,
  markSetSchema,
  mergeMarkSets,
} from '../features/preferences/markSet';
import { usePreferenceSync } from './usePreferenceSync';
import { ServicesContext } from './useServices';
import { SessionContext } from './useSession';

let serverValue, observers, preferences;

function openPhone({ isOnline = true, initialState = EMPTY_MARK_SET } = {}) {
  const network = createFakeNetwork(isOnline);
  const store = createStore(() => initialState);
  const preference = { name: 'bookmarks', store, schema: markSetSchema, merge: mergeMarkSets };
  const wrapper = ({ children }) => (
    <ServicesContext value={{ network, preferences }}>
      <SessionContext value={{ userId: 'elif' }}>{children}</SessionContext>
    </ServicesContext>
  );
  renderHook(() => usePreferenceSync(preference), { wrapper });
  return {
    connect: () => act(() => network.setOnline(true)),
    mark: key => store.setState(changeMarks(store.getState(), [key], true, Date.now())),
    listKeys: () => listMarks(store.getState()).sort(),
  };
}

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(60_000));

beforeEach(() => {
  jest.useFakeTimers();
  serverValue = null;
  observers = new Set();
  preferences = {
    watchPreference: (_userId, _name, observer) => {
      observers.add(observer);
      observer.next(serverValue);
      return () => observers.delete(observer);
    },
    savePreference: jest.fn(async (_userId, _name, value) => {
      serverValue = value;
      observers.forEach(observer => observer.next(value));
    }),
  };
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('two phones that both changed offline end with both changes, and stop writing', async () => {
  const phones = [openPhone({ isOnline: false }), openPhone({ isOnline: false })];
  phones[0].mark('2:255');
  phones[1].mark('36:1');

  phones.forEach(phone => phone.connect());
  await advanceTime();

  expect(phones.map(phone => phone.listKeys().join())).toEqual(['2:255,36:1', '2:255,36:1']);
  expect(jest.getTimerCount()).toBe(0);
});

test('a change that was stored before the app was killed is saved at the next start', async () => {
  openPhone({ initialState: changeMarks(EMPTY_MARK_SET, ['2:255'], true, 1) });
  await advanceTime();
  expect(listMarks(serverValue)).toEqual(['2:255']);
});

test('a phone whose copy was damaged takes the server’s and overwrites nothing', async () => {
  serverValue = changeMarks(EMPTY_MARK_SET, ['2:255'], true, 1);
  const phone = openPhone();
  await advanceTime();
  expect(phone.listKeys()).toEqual(['2:255']);
  expect(preferences.savePreference).not.toHaveBeenCalled();
});

test('a change whose save failed is saved with the next one', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  preferences.savePreference.mockRejectedValueOnce(new AppError('signedOut'));
  const phone = openPhone();
  phone.mark('2:255');
  await advanceTime();

  phone.mark('36:1');
  await advanceTime();

  expect(listMarks(serverValue).sort()).toEqual(['2:255', '36:1']);
});

test('a failed save is repeated without a further change', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  preferences.savePreference.mockRejectedValueOnce(new AppError('signedOut'));
  openPhone().mark('2:255');

  await advanceTime();
  await advanceTime();

  expect(listMarks(serverValue)).toEqual(['2:255']);
});

test('a phone whose listener failed receives later changes', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const phone = openPhone();
  observers.forEach(observer => observer.error(new AppError('unknown')));
  observers.clear();
  serverValue = changeMarks(EMPTY_MARK_SET, ['2:255'], true, 1);

  await advanceTime();

  expect(phone.listKeys()).toEqual(['2:255']);
});
