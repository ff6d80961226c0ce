import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon: IconName;
  fill: 'due' | 'overdue' | 'scrim' | 'primary';
}

export function Badge({ label, icon, fill }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={14} color="onFill" />
      <Text variant="captionBold" color="onFill" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function WateringBadge({
  daysUntilDue,
}: {
  daysUntilDue: number;
}): ReactElement {
  const { formatWateringDue } = useFormatters();
  const dueFill = daysUntilDue < 0 ? 'overdue' : 'due';
  return (
    <Badge
      icon="water"
      label={formatWateringDue(daysUntilDue)}
      fill={daysUntilDue > 0 ? 'scrim' : dueFill}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    paddingLeft: 9,
    paddingRight: 11,
    paddingVertical: 5,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});
