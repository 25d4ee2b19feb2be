import { parseDeviceSerials } from './adb';

test('lists ready devices and skips unauthorized and offline ones', () => {
  const output =
    'List of devices attached\nemulator-5554\tdevice\nR58M1\tunauthorized\nR58M2\toffline\nR58M3\tdevice\r\n\n';
  expect(parseDeviceSerials(output)).toEqual(['emulator-5554', 'R58M3']);
});

test('lists nothing when no device is attached', () => {
  expect(parseDeviceSerials('List of devices attached\n\n')).toEqual([]);
});
