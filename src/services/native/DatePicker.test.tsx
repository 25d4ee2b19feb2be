import { render } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const openPicker = jest.fn();
NativeModules.RNDatePicker = { openPicker, addListener: jest.fn(), removeListeners: jest.fn() };
const { DatePicker } = jest.requireActual('./DatePicker');

const props = {
  isOpen: true,
  mode: 'date',
  value: new Date('2027-02-08T12:00:00Z'),
  title: 'Bitiş tarihi',
  confirmLabel: 'Tamam',
  cancelLabel: 'Vazgeç',
  language: 'tr',
  colorScheme: 'dark',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test("opens the native picker in the app's language and theme", () => {
  render(<DatePicker {...props} />);
  expect(openPicker.mock.lastCall[0]).toMatchObject({
    date: '2027-02-08T12:00:00.000Z',
    title: 'Bitiş tarihi',
    confirmText: 'Tamam',
    cancelText: 'Vazgeç',
    locale: 'tr',
    theme: 'dark',
  });
});

test('opens once for each change of isOpen to true', () => {
  const { rerender } = render(<DatePicker {...props} isOpen={false} />);
  for (const isOpen of [true, true, false, true])
    rerender(<DatePicker {...props} isOpen={isOpen} />);
  expect(openPicker).toHaveBeenCalledTimes(2);
});

test('reports the confirmed date', () => {
  render(<DatePicker {...props} />);
  const [, confirm] = openPicker.mock.lastCall;
  confirm({ timestamp: 1_800_000_000_000 });
  expect(props.onConfirm).toHaveBeenCalledWith(new Date(1_800_000_000_000));
});

test('reports a cancellation', () => {
  render(<DatePicker {...props} />);
  const [, , cancel] = openPicker.mock.lastCall;
  cancel();
  expect(props.onCancel).toHaveBeenCalled();
});
