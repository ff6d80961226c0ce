import { format } from 'date-fns/format';
import type { DatePickerProps } from '../../../src/services/datePicker';
import { parsePickerText, PICKER_FORMATS } from '../../fakes/FakeDatePicker';

/** Acts as the inline picker of iOS: it reports each complete value and never closes itself. */
export function BrowserDatePicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, colorScheme } = props;

  function formatLimit(limit?: Date) {
    return mode === 'date' && limit
      ? format(limit, PICKER_FORMATS.date)
      : undefined;
  }

  return (
    <input
      className="date-picker"
      data-testid="date-picker"
      style={{ colorScheme }}
      type={mode}
      lang={props.locale}
      aria-label={props.accessibilityLabel}
      defaultValue={format(value, PICKER_FORMATS[mode])}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate)}
      onChange={event => {
        const chosenValue = parsePickerText(event.target.value, props);
        if (chosenValue) {
          props.onChange(chosenValue);
        }
      }}
    />
  );
}
