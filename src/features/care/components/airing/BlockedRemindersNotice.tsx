import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../../shared/hooks/useAppState';
import { useUpdateSettings } from '../../../../shared/hooks/useWrite';
import { Button } from '../../../../shared/ui/Button';
import { Notice } from '../../../../shared/ui/Notice';
import { NotificationsDeniedNotice } from '../../../reminders';

/** Explains why a reminder would not arrive: the app's own setting, or the system permission. */
export function BlockedRemindersNotice(): ReactElement {
  const { t } = useTranslation('care');
  const isEnabled = useSetting('notify');
  const changeSettings = useUpdateSettings();
  return isEnabled ? (
    <NotificationsDeniedNotice />
  ) : (
    <Notice
      icon="bell-off-outline"
      color="danger"
      message={t('airing.notificationsOff')}
    >
      <Button
        label={t('airing.turnOn')}
        variant="secondary"
        onPress={() => changeSettings({ notify: true })}
      />
    </Notice>
  );
}
