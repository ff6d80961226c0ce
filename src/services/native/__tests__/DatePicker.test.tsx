import {
  dateTimePickerLibrary,
  setPlatform,
} from '../../../../dev/testing/nativeLibraries';
import { render, screen } from '@testing-library/react-native';
import type { DatePickerProps } from '../../datePicker';
import { DatePicker } from '../DatePicker';

const { open, dismiss } = dateTimePickerLibrary.DateTimePickerAndroid;
const PICKED_DATE = new Date(2027, 3, 8);
const onChange = jest.fn();
const onClose = jest.fn();
const PROPS: DatePickerProps = {
  mode: 'date',
  value: new Date(2027, 3, 10),
  maximumDate: new Date(2027, 3, 10),
  accessibilityLabel: 'Acquired on',
  locale: 'zh-CN',
  colorScheme: 'dark',
  onChange,
  onClose,
};

describe('on Android', () => {
  const getDialog = () => open.mock.lastCall[0];

  beforeEach(() => {
    setPlatform('android');
    render(<DatePicker {...PROPS} />);
  });

  it('opens a dialog with the value and its bound', () => {
    const { mode, value, maximumDate } = PROPS;
    expect(getDialog()).toMatchObject({ mode, value, maximumDate });
  });

  it('reports the date and closes', () => {
    getDialog().onValueChange({}, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'])(
    'closes without a change after %s',
    callbackName => {
      getDialog()[callbackName]();
      expect(onChange).not.toHaveBeenCalled();
      expect(onClose).toHaveBeenCalledTimes(1);
    },
  );

  it('does not reopen the dialog on a re-render', () => {
    screen.rerender(<DatePicker {...PROPS} onChange={() => {}} />);
    expect(open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    screen.unmount();
    expect(dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  const getPicker = () => screen.getByLabelText('Acquired on');

  beforeEach(() => {
    render(<DatePicker {...PROPS} />);
  });

  it("shows a spinner in the app's language and theme", () => {
    expect(getPicker().props).toMatchObject({
      display: 'spinner',
      locale: 'zh-CN',
      themeVariant: 'dark',
    });
  });

  it('reports the value that it opens on', () => {
    expect(onChange).toHaveBeenCalledWith(PROPS.value);
  });

  it('reports a change and stays open', () => {
    getPicker().props.onValueChange({}, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(onClose).not.toHaveBeenCalled();
  });
});
