import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  type CalendarDate,
  type ClockTime,
  toCalendarDate,
  toClockTime,
  toTimestamp,
} from '../../domain/calendarDate';
import type { DatePickerProps } from '../../services/datePicker';
import { useLanguage, useToday } from '../hooks/useAppState';
import { useFormatters } from '../hooks/useFormatters';
import { useServices } from '../hooks/useServices';
import { TOUCH_TARGET, useTheme } from '../theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Field, type FieldProps, useFieldStyles } from './Field';

const PICKER_LOCALES = { en: 'en-GB', zh: 'zh-CN' };

interface PickerFieldProps extends FieldProps {
  text: string;
  picker: Pick<
    DatePickerProps,
    'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
  >;
  onClear?: () => void;
}

function PickerField({
  text,
  picker,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { colorScheme } = useTheme();
  const language = useLanguage();
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View
        style={[
          fieldStyles.box,
          isOpen && fieldStyles.activeBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <Touchable
          aria-label={`${label}, ${text}`}
          aria-expanded={isOpen}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(!isOpen);
          }}
          style={styles.button}
        >
          <Icon
            name={picker.mode === 'date' ? 'calendar-outline' : 'clock-outline'}
            size={20}
            color="secondaryText"
          />
          <Text style={fieldStyles.flexible}>{text}</Text>
        </Touchable>
        {onClear && (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            accessibilityLabel={t('actions.clear', { label })}
            onPress={onClear}
          />
        )}
      </View>
      {isOpen && (
        <DatePicker
          {...picker}
          accessibilityLabel={label}
          locale={PICKER_LOCALES[language]}
          colorScheme={colorScheme}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export interface DateFieldProps extends FieldProps {
  /** An empty string means no date. */
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  isOptional?: boolean;
}

function toNoon(date: CalendarDate): Date {
  return new Date(toTimestamp(date, '12:00'));
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  isOptional = false,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  return (
    <PickerField
      {...fieldProps}
      text={value ? formatRelativeDate(value) : t('dates.notSet')}
      onClear={isOptional && value ? () => onChange('') : undefined}
      picker={{
        mode: 'date',
        value: toNoon(value || today),
        minimumDate: minimumDate ? toNoon(minimumDate) : undefined,
        maximumDate: maximumDate ? toNoon(maximumDate) : undefined,
        onChange: date => onChange(toCalendarDate(date)),
      }}
    />
  );
}

interface TimeFieldProps extends FieldProps {
  value: ClockTime;
  onChange: (value: ClockTime) => void;
}

export function TimeField({
  value,
  onChange,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const today = useToday();
  return (
    <PickerField
      {...fieldProps}
      text={value}
      picker={{
        mode: 'time',
        value: new Date(toTimestamp(today, value)),
        onChange: date => onChange(toClockTime(date)),
      }}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
});
