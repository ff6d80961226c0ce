import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../shared/hooks/useAppState';
import { usePermissionStatus } from '../../../shared/hooks/usePermission';
import { useServices } from '../../../shared/hooks/useServices';
import { createStyles, GAP, GUTTER, RADII } from '../../../shared/theme';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowIcon } from '../../../shared/ui/RowIcon';

/** Shown while reminders are on in the app but blocked by the system. */
export function NotificationsDeniedNotice(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { permissions } = useServices();
  const styles = useStyles();
  const isEnabled = useSetting('notify');
  const status = usePermissionStatus('notifications');
  if (!isEnabled || status !== 'denied') {
    return null;
  }
  return (
    <ListRow
      title={t('denied.title')}
      detail={t('denied.message')}
      leading={<RowIcon name="bell-off-outline" color="danger" />}
      onPress={() => permissions.openSettings()}
      style={styles.notice}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
  },
}));
