import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Layout';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowIcon } from '../../../shared/ui/RowIcon';
import { ProgressStatus } from './ProgressStatus';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  progressLabel?: string;
  /** From 0 to 1 while the action runs; its progress then replaces the button. */
  fraction?: number | null;
  isDestructive?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ActionRow({
  icon,
  title,
  detail,
  progressLabel = title,
  fraction = null,
  isDestructive = false,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const color = isDestructive ? 'danger' : undefined;
  const leading = <RowIcon name={icon} color={color} />;
  return fraction === null ? (
    <ListRow
      title={title}
      detail={detail}
      titleColor={color}
      leading={leading}
      disabled={isDisabled}
      onPress={() => onPress()}
    />
  ) : (
    <Row style={styles.row}>
      {leading}
      <ProgressStatus
        label={progressLabel}
        fraction={fraction}
        style={styles.status}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
  status: { flex: 1 },
});
