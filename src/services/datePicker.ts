export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  /** BCP 47 tag. */
  locale: string;
  colorScheme: 'dark' | 'light';
  onChange: (value: Date) => void;
  /** Called when a dialog closes, after any `onChange`. An inline picker never calls it. */
  onClose: () => void;
}
