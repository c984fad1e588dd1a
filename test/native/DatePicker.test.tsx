import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DatePicker } from '../../src/platform/native/DatePicker';
import type { DatePickerProps } from '../../src/platform/types';
import { mockAndroid } from './support/mockPlatform';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const DATE = new Date(2027, 0, 4);

function createPicker(props: Partial<DatePickerProps> = {}) {
  return <DatePicker label="From" value={DATE} onPick={() => {}} onCancel={() => {}} {...props} />;
}

function getPickerProps() {
  return screen.UNSAFE_getByType(DateTimePicker).props;
}

afterEach(() => jest.restoreAllMocks());

test('shows an inline calendar on iOS', () => {
  render(createPicker());
  expect(getPickerProps().display).toBe('inline');
});

test('shows the default dialog on Android', () => {
  mockAndroid(36);
  render(createPicker());
  expect(getPickerProps().display).toBe('default');
});

test('passes the chosen date to the latest onPick', () => {
  const onPick = jest.fn();
  render(createPicker());
  screen.rerender(createPicker({ onPick }));
  getPickerProps().onValueChange({}, DATE);
  expect(onPick).toHaveBeenCalledWith(DATE);
});

test('calls onCancel on dismissal', () => {
  const onCancel = jest.fn();
  render(createPicker({ onCancel }));
  getPickerProps().onDismiss();
  expect(onCancel).toHaveBeenCalled();
});

test("keeps its callbacks stable, so that a render does not reset Android's dialog", () => {
  render(createPicker());
  const { onValueChange, onDismiss } = getPickerProps();
  screen.rerender(createPicker());
  expect(getPickerProps()).toMatchObject({ onValueChange, onDismiss });
});
