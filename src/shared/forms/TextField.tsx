import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createStyles, TOUCH_TARGET, useTheme } from '../theme';
import { Text } from '../ui/Text';
import { Field, type FieldProps, useFieldStyles } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A second way to set the value, such as a slider, shown before it. */
  leading?: ReactNode;
  /** A unit shown after the value. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  leading,
  suffix,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.activeBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        {leading}
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={colorScheme}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            leading ? styles.afterLeading : null,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {suffix && (
          <Text color="secondaryText" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 12,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterLeading: { paddingLeft: 0, paddingRight: 6, textAlign: 'right' },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  suffix: { paddingRight: 14 },
}));
