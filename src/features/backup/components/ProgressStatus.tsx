import { type ReactElement, useEffect } from 'react';
import {
  AccessibilityInfo,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { Column, Row } from '../../../shared/ui/Layout';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';

interface Props {
  label: string;
  /** 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressStatus({
  label,
  fraction,
  style,
}: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <Column gap={8} style={style}>
      <Row aria-hidden>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="secondaryText">
          {`${Math.round(fraction * 100)}%`}
        </Text>
      </Row>
      <ProgressBar accessibilityLabel={label} fraction={fraction} />
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
