import type { ReactElement, ReactNode } from 'react';
import type { GlossaryTermId } from '../../../content/glossary';
import type { ColorName } from '../../../shared/theme';
import { Card } from '../../../shared/ui/Card';
import { GlossaryLinks } from '../../../shared/ui/GlossaryTerm';
import { IconDisc, type IconName } from '../../../shared/ui/Icon';
import { Column, Row } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';

interface Props {
  icon: IconName;
  color: ColorName;
  label: string;
  value: string;
  termIds?: readonly GlossaryTermId[];
  children: ReactNode;
}

/** One care parameter of a species: its value, the advice and related glossary terms. */
export function ParameterCard({
  icon,
  color,
  label,
  value,
  termIds,
  children,
}: Props): ReactElement {
  return (
    <Card>
      <Row accessible role="heading">
        <IconDisc name={icon} color={color} />
        <Column gap={0} isFlexible>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text variant="subtitle">{value}</Text>
        </Column>
      </Row>
      {children}
      {termIds && <GlossaryLinks termIds={termIds} />}
    </Card>
  );
}
