import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/datePicker';

export const PICKER_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' } as const;

/** Returns `value` with its date or its time replaced by `text`, or null when `text` is incomplete. */
export function parsePickerText(
  text: string,
  { mode, value }: Pick<DatePickerProps, 'mode' | 'value'>,
): Date | null {
  const parsed = parse(text, PICKER_FORMATS[mode], value);
  if (!isValid(parsed)) {
    return null;
  }
  if (mode === 'date') {
    parsed.setHours(value.getHours(), value.getMinutes());
  }
  return parsed;
}

/** Acts as Android's dialog: `fireEvent.changeText(picker, '2027-04-10')` chooses a value and closes it. */
export function FakeDatePicker(props: DatePickerProps) {
  function chooseValue(text: string) {
    const chosenValue = parsePickerText(text, props);
    if (chosenValue) {
      props.onChange(chosenValue);
    }
    props.onClose();
  }

  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={props.accessibilityLabel}
      value={format(props.value, PICKER_FORMATS[props.mode])}
      onChangeText={chooseValue}
    />
  );
}
