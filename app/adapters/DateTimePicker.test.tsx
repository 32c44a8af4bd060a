import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SWATCHES } from '@app/theme/theme';
import { ThemeProvider } from '@app/theme/ThemeProvider';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2021, 10, 2, 12);
const CHANGE_EVENT = {
  nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 },
};

function buildPicker(onChange = jest.fn(), onClose = jest.fn()) {
  return (
    <ThemeProvider theme="dark" accentHex={SWATCHES.pink.light}>
      <DateTimePicker
        mode="date"
        value={new Date(2024, 0, 1, 12)}
        onChange={onChange}
        onClose={onClose}
      />
    </ThemeProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const getPickerProps = () =>
    jest.mocked(NativeDateTimePicker).mock.calls[0][0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('draws an inline calendar in the theme and the accent', () => {
    render(buildPicker());

    expect(getPickerProps()).toMatchObject({
      display: 'inline',
      themeVariant: 'dark',
      accentColor: SWATCHES.pink.dark,
    });
  });

  it('reports the selected date', () => {
    const onChange = jest.fn();
    render(buildPicker(onChange));

    getPickerProps().onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });
});

describe('on Android', () => {
  const getDialogOptions = () =>
    jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('does not reopen the dialog on a re-render', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the confirmed date to the latest onChange', () => {
    const onChange = jest.fn();
    render(buildPicker());
    screen.rerender(buildPicker(onChange));

    getDialogOptions().onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('closes after a date is confirmed', () => {
    const onClose = jest.fn();
    render(buildPicker(jest.fn(), onClose));

    getDialogOptions().onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes without a change when the dialog is dismissed', () => {
    const onChange = jest.fn();
    const onClose = jest.fn();
    render(buildPicker(onChange, onClose));

    getDialogOptions().onDismiss?.();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('dismisses the dialog on unmount', () => {
    render(buildPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
