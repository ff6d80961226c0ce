import type { ReactElement } from 'react';
import { useIsLargeText } from '../../../shared/hooks/useLayout';
import { type ColorName, createStyles, RADII } from '../../../shared/theme';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { InfoTile } from '../../../shared/ui/InfoTile';
import { Column } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';

interface Props {
  icon: IconName;
  color: ColorName;
  label: string;
  value: string;
}

/** A stacked figure, narrow enough for three columns on a small phone. Large text has one column of rows. */
export function ReadingTile({
  icon,
  color,
  label,
  value,
}: Props): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return <InfoTile icon={icon} color={color} label={label} value={value} />;
  }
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
