import type { ReactElement, ReactNode } from 'react';
import { useIsLargeText } from '../hooks/useLayout';
import type { ColorName } from '../theme';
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
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Column gap={8}>
        <Row>
          {!isLargeText && <IconDisc name={icon} color={color} size={40} />}
          <Column isFlexible>
            {title ? (
              <Text variant="subtitle">{title}</Text>
            ) : (
              <Text>{message}</Text>
            )}
          </Column>
        </Row>
        {title && <Text color="secondaryText">{message}</Text>}
      </Column>
      {children}
    </Card>
  );
}
