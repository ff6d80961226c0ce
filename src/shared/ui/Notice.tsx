import type { ReactElement, ReactNode } from 'react';
import { useIsLargeText } from '../hooks/useLayout';
import { type ColorName, createStyles } from '../theme';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  color?: ColorName;
  title?: string;
  message: string;
  /** Buttons under the message. */
  children?: ReactNode;
}

/** A card for a hint, a warning or a denied permission. */
export function Notice({
  icon,
  color,
  title,
  message,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row style={styles.row}>
        {!isLargeText && <IconDisc name={icon} color={color} size={40} />}
        <Column gap={2} isFlexible style={styles.text}>
          {title && <Text variant="subtitle">{title}</Text>}
          <Text color={title ? 'secondaryText' : 'text'}>{message}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  row: { alignItems: 'flex-start' },
  text: { alignSelf: 'center' },
}));
