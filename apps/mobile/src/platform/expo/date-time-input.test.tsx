import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

// The explicit extensions select each platform's file under both presets.
import { DateTimeInput as IosDateTimeInput } from './date-time-input.ios.tsx';
import { DateTimeInput as AndroidDateTimeInput } from './date-time-input.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-01-07T21:30');
const SELECTED_DATE = new Date('2027-01-08T20:00');

const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => openDialog.mockReset());

async function renderInput(DateTimeInput: typeof IosDateTimeInput) {
  const onChange = jest.fn();
  await render(<DateTimeInput value={INITIAL_DATE} colorScheme="dark" onChange={onChange} />);
  return onChange;
}

describe('on Android', () => {
  it.each([
    ['date', 'Date, Thu, Jan 7, 2027'],
    ['time', 'Time, 9:30 PM'],
  ])('opens the %s dialog at the current value', async (mode, name) => {
    await renderInput(AndroidDateTimeInput);

    await fireEvent.press(screen.getByRole('button', { name }));

    expect(openDialog.mock.calls).toMatchObject([[{ mode, value: INITIAL_DATE }]]);
  });

  it('reports the selected date', async () => {
    openDialog.mockImplementation(({ onValueChange }) => onValueChange({}, SELECTED_DATE));
    const onChange = await renderInput(AndroidDateTimeInput);

    await fireEvent.press(screen.getByRole('button', { name: /^Date/ }));

    expect(onChange.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('reports nothing if the dialog is dismissed', async () => {
    openDialog.mockImplementation((options) => {
      options.onChange?.({ type: 'dismissed' }, options.value);
      options.onDismiss?.();
    });
    const onChange = await renderInput(AndroidDateTimeInput);

    await fireEvent.press(screen.getByRole('button', { name: /^Date/ }));

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  it('reports the selected date', async () => {
    const onChange = await renderInput(IosDateTimeInput);

    await fireEvent(screen.getByLabelText('Date and time'), 'valueChange', {}, SELECTED_DATE);

    expect(onChange.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('follows the colour scheme of the app', async () => {
    await renderInput(IosDateTimeInput);

    expect(screen.getByLabelText('Date and time')).toHaveProp('themeVariant', 'dark');
  });
});
