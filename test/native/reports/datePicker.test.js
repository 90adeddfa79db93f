import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import SimulatedScreen from '../../../dev/preview/SimulatedScreen';
import AndroidDatePicker from '../../../src/native/reports/DatePicker.android';
import IosDatePicker from '../../../src/native/reports/DatePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const PICKED_DATE = new Date(2027, 0, 5);

const renderPicker = DatePicker => {
  const props = {
    title: 'First day',
    value: new Date(2027, 0, 2).getTime(),
    maximumValue: new Date(2027, 0, 8).getTime(),
    onSelect: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<DatePicker {...props} />, {wrapper: SimulatedScreen});
  return props;
};

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it('reports the picked day', () => {
    const {onSelect} = renderPicker(AndroidDatePicker);

    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect(onSelect).toHaveBeenCalledWith(PICKED_DATE.getTime());
  });

  it('reports a dismissal', () => {
    const {onCancel} = renderPicker(AndroidDatePicker);

    getDialogOptions().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog on a render', () => {
    const props = renderPicker(AndroidDatePicker);

    screen.rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    renderPicker(AndroidDatePicker);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  it('reports the picked day once, on Done', () => {
    const {onSelect} = renderPicker(IosDatePicker);

    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_DATE));
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onSelect.mock.calls).toEqual([[PICKED_DATE.getTime()]]);
  });
});
