import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title: string;
  children: ReactNode;
}

export function SettingsCard({ title, children }: Props): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </Card>
  );
}
