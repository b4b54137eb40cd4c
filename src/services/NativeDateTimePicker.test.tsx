import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('./clock', () => ({ systemClock: { getTimeZone: () => 'Pacific/Auckland' } }));
jest.mock('./region', () => ({ getDeviceRegion: () => ({ uses24HourClock: true }) }));

const createPicker = (props) => (
  <NativeDateTimePicker
    mode="date"
    label="Start"
    value="2027-01-05"
    onChange={() => {}}
    onClose={() => {}}
    {...props}
  />
);
const getPickerOptions = () =>
  (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it('opens at local noon and allows the whole of maxDate', () => {
  render(createPicker({ maxDate: '2027-01-11' }));
  expect(getPickerOptions()).toMatchObject({
    value: new Date('2027-01-05T12:00+13:00'),
    maximumDate: new Date('2027-01-11T23:59+13:00'),
  });
});

it.each([
  ['date', '2027-01-05', '2027-01-07'],
  ['time', '20:00', '00:30'],
])('reports the local %s', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  render(createPicker({ mode, value, onChange }));
  getPickerOptions().onValueChange({}, new Date('2027-01-07T00:30+13:00'));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

describe('the Android dialog', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  it('is not reopened by a render with new callbacks', () => {
    render(createPicker()).rerender(createPicker());
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it.each(['onValueChange', 'onDismiss', 'onError'])('calls the latest onClose from %s', (name) => {
    const onClose = jest.fn();
    render(createPicker()).rerender(createPicker({ onClose }));
    getPickerOptions()[name]({}, new Date(0));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('is dismissed on unmount', () => {
    render(createPicker()).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
