import Geolocation from '@react-native-community/geolocation';
import { location } from './location';

jest.mock('@react-native-community/geolocation', () => ({ getCurrentPosition: jest.fn() }));

const BERLIN = { latitude: 52.52, longitude: 13.41 };
const succeed = onSuccess => onSuccess({ coords: { ...BERLIN, accuracy: 900 } });
const failWith = code => (_, onError) => onError({ code });

beforeEach(() => Geolocation.getCurrentPosition.mockReset());

test('returns only the coordinates of a position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(succeed);
  expect(await location.getCurrentPosition()).toEqual({ position: BERLIN });
});

test('asks only once if the permission is denied', async () => {
  Geolocation.getCurrentPosition.mockImplementation(failWith(1));
  expect(await location.getCurrentPosition()).toEqual({ failure: 'denied' });
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});

test('uses satellites after the network position times out', async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce(failWith(3)).mockImplementation(succeed);
  expect(await location.getCurrentPosition()).toEqual({ position: BERLIN });
  expect(Geolocation.getCurrentPosition.mock.lastCall[2].enableHighAccuracy).toBe(true);
});

test.each([2, 3])('reports error code %d as unavailable', async code => {
  Geolocation.getCurrentPosition.mockImplementation(failWith(code));
  expect(await location.getCurrentPosition()).toEqual({ failure: 'unavailable' });
});
