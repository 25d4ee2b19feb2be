import { AppError } from '../features/errors/AppError';
import { createLiveSubscriptions } from './liveSubscriptions';

let cache, subscriptions, watch, unsubscribe;

function retain(onError = jest.fn()) {
  return subscriptions.retain({ key: 'group', watch, merge: snapshot => snapshot }, onError);
}

const getObserver = () => watch.mock.lastCall[0];

beforeEach(() => {
  jest.useFakeTimers();
  cache = { set: jest.fn(), remove: jest.fn() };
  subscriptions = createLiveSubscriptions(cache);
  unsubscribe = jest.fn();
  watch = jest.fn(() => unsubscribe);
});

afterEach(() => jest.useRealTimers());

test('two holders of a key share one subscription and one cache update', () => {
  retain();
  retain();
  getObserver().next('snapshot');
  expect([watch.mock.calls.length, cache.set.mock.calls.length]).toEqual([1, 1]);
});

test('a holder that returns within 30 seconds keeps the subscription', () => {
  retain()();
  getObserver().next('snapshot');
  jest.advanceTimersByTime(29_000);
  retain();
  jest.advanceTimersByTime(60_000);
  expect(unsubscribe).not.toHaveBeenCalled();
});

test('the subscription ends 30 seconds after its last holder, and the next starts another', () => {
  retain()();
  jest.advanceTimersByTime(30_000);
  retain();
  expect([unsubscribe.mock.calls.length, watch.mock.calls.length]).toEqual([1, 2]);
});

test('every holder is told when no snapshot arrives in time', () => {
  const listeners = [jest.fn(), jest.fn()];
  listeners.forEach(listener => retain(listener));
  jest.advanceTimersByTime(15_000);
  expect(listeners.map(listener => listener.mock.lastCall[0].reason)).toEqual([
    'timeout',
    'timeout',
  ]);
});

test('an expired token keeps the stored copy and subscribes again', () => {
  retain();
  getObserver().error(new AppError('signedOut'));
  jest.advanceTimersByTime(10_000);
  expect([cache.remove.mock.calls.length, watch.mock.calls.length]).toEqual([0, 2]);
});

test('a refusal removes the stored copy', () => {
  retain();
  getObserver().error(new AppError('permissionDenied'));
  expect(cache.remove).toHaveBeenCalledWith('group');
});

test('a new holder tries again after a refusal', () => {
  retain();
  getObserver().error(new AppError('permissionDenied'));
  retain();
  expect(watch).toHaveBeenCalledTimes(2);
});

test('closing the session leaves no subscription or timer for the next account', () => {
  const release = retain();
  subscriptions.closeAll();
  release();
  expect([unsubscribe.mock.calls.length, jest.getTimerCount()]).toEqual([1, 0]);
});
