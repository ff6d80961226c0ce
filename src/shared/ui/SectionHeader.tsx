import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  /** Shown at the right; it moves under the title when both do not fit. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: Props): ReactElement {
  return (
    <Row isWrapping gap={4} style={styles.header}>
      <Text role="heading" variant="subtitle" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
