import type { ReactElement } from 'react';
import { Field, type FieldProps } from '../../../shared/forms/Field';
import { useIsLargeText } from '../../../shared/hooks/useLayout';
import { ChipGroup } from '../../../shared/ui/Chip';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';

interface Props<Value extends string> extends FieldProps {
  values: readonly Value[];
  getLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A segmented control, or wrapping chips when the text is too large for segments. */
export function ChoiceField<Value extends string>({
  values,
  getLabel,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactElement {
  const Control = useIsLargeText() ? ChipGroup : SegmentedControl;
  return (
    <Field {...fieldProps}>
      <Control
        accessibilityLabel={fieldProps.label}
        options={values.map(option => ({
          value: option,
          label: getLabel(option),
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
