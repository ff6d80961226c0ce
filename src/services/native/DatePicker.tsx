import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../datePicker';

/** Opens once for each mode. The library's own component reopens whenever a callback changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  const { mode } = props;
  useEffect(() => {
    const { value, minimumDate, maximumDate } = latestProps.current;
    let isOpen = true;
    const handleClose = () => {
      if (isOpen) {
        isOpen = false;
        latestProps.current.onClose();
      }
    };
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => {
        latestProps.current.onChange(date);
        handleClose();
      },
      onDismiss: handleClose,
      onError: handleClose,
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  // The spinner reports only movement, so an empty field could never take the value that it opens on.
  const reportInitialValue = useEffectEvent(() => props.onChange(props.value));
  useEffect(() => {
    reportInitialValue();
  }, []);

  return (
    <DateTimePicker
      // Only the spinner follows `locale` reliably.
      display="spinner"
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      locale={props.locale}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(date)}
      style={styles.spinner}
    />
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
