import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStyles, RADII, TOUCH_TARGET } from '../theme';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** A label above a control, and its hint or error below. Fields belong on a card or in a modal. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(`${label}, ${error}`);
    }
  }, [error, label]);
  return (
    <Column gap={6}>
      <Text variant="captionBold" color="secondaryText">
        {label}
      </Text>
      {children}
      {error ? (
        <Row role="alert" gap={6}>
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="caption" color="danger" style={styles.flexible}>
            {error}
          </Text>
        </Row>
      ) : (
        hint && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  activeBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  flexible: { flex: 1 },
}));
