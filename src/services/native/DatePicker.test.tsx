import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DatePickerProps } from '..';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2027, 0, 15);
const EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 330 } };
const props: DatePickerProps = {
  mode: 'date',
  value: new Date(2027, 0, 10),
  locale: 'en',
  colorScheme: 'light',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('keeps one dialog across renders, and confirms through the latest callback', () => {
    const onConfirm = jest.fn();
    render(<DatePicker {...props} />);
    screen.rerender(<DatePicker {...props} onConfirm={onConfirm} />);
    openDialog.mock.calls[0]?.[0].onValueChange?.(EVENT, SELECTED_DATE);
    expect(openDialog).toHaveBeenCalledTimes(1);
    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('cancels when the dialog is dismissed', () => {
    render(<DatePicker {...props} />);
    openDialog.mock.calls[0]?.[0].onDismiss?.();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<DatePicker {...props} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    render(<DatePicker {...props} />);
    fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', EVENT, SELECTED_DATE);
  });

  test('confirms the selected date', () => {
    fireEvent.press(screen.getByText('Done'));
    expect(jest.mocked(props.onConfirm).mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test('discards the selection on cancel', () => {
    fireEvent.press(screen.getByText('Cancel'));
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
