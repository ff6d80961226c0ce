import type { ReactElement } from 'react';
import { type ColorName, createStyles, RADII } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  color: ColorName;
  label: string;
  value: string;
}

/** One labelled figure on a card. */
export function InfoTile({ icon, color, label, value }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible gap={8} style={styles.tile}>
      <Icon name={icon} color={color} />
      <Column gap={0} isFlexible>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    padding: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.raised,
  },
}));
