import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { KeyboardScanner } from './KeyboardScanner';

const field = () => screen.getByTestId('keyboard-scanner', { includeHiddenElements: true });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const focus = TextInput.prototype.focus as jest.Mock;
const onScan = jest.fn();

function scanOnto(text) {
  field().props.onChangeText(text);
  field().props.onSubmitEditing({ nativeEvent: { text } });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(<KeyboardScanner onScan={onScan} />);
});
afterEach(() => jest.useRealTimers());

test('it takes the focus without a soft keyboard, but never from a field in use', () => {
  expect(field().props).toMatchObject({ showSoftInputOnFocus: false, submitBehavior: 'submit' });
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({} as never);
  wait(5_000);
  expect(focus).not.toHaveBeenCalled();

  DeviceEventEmitter.emit('keyboardDidHide', {});
  wait(1_000);
  expect(focus).toHaveBeenCalledTimes(1);

  focused.mockReturnValue(null);
  wait(200);
  expect(focus).toHaveBeenCalledTimes(2);
});

test('keys pressed by hand do not join the next scan', () => {
  field().props.onChangeText('77');
  wait(3_000);
  scanOnto('77123456789012');
  expect(onScan.mock.calls).toEqual([['123456789012']]);
});

test('a long field is renewed once the scanner is idle, and scans go on', () => {
  const first = field();
  for (let scans = 1; scans <= 100; scans++) scanOnto('123456789012'.repeat(scans));
  wait(400);
  expect(field()).toBe(first);
  wait(1_000);
  expect(field()).not.toBe(first);
  scanOnto('04965802');
  expect(onScan.mock.calls.flat()).toEqual([...Array(100).fill('123456789012'), '04965802']);
});
