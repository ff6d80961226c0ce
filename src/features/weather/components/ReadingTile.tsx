import type { ReactElement } from 'react';
import { type ColorName, createStyles, RADII } from '../../../shared/theme';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { Column } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';

interface Props {
  icon: IconName;
  color: ColorName;
  label: string;
  value: string;
}

/** A stacked figure, narrow enough for three columns on a small phone. */
export function ReadingTile({
  icon,
  color,
  label,
  value,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible gap={2} style={styles.tile}>
      <Icon name={icon} color={color} />
      <Text variant="subtitle" isCentered>
        {value}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered>
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.raised,
  },
}));
