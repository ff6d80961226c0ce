import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeField } from '../../../shared/forms/PickerField';
import { useActivePlants, useSetting } from '../../../shared/hooks/useAppState';
import {
  usePermissionStatus,
  useRequestPermission,
} from '../../../shared/hooks/usePermission';
import { useUpdateSettings } from '../../../shared/hooks/useWrite';
import { Button } from '../../../shared/ui/Button';
import { RowIcon } from '../../../shared/ui/RowIcon';
import { SettingsCard } from '../../../shared/ui/SettingsCard';
import { ToggleRow } from '../../../shared/ui/ToggleRow';

export function RemindersCard(): ReactElement {
  const { t } = useTranslation('settings');
  const saveSettings = useUpdateSettings();
  const requestPermission = useRequestPermission();
  const isOn = useSetting('notify');
  const reminderTime = useSetting('reminderTime');
  const status = usePermissionStatus('notifications');
  const hasPlants = useActivePlants().length > 0;
  // Saving the first plant prompts, so this state follows a restore or a dismissed prompt.
  const needsPrompt = isOn && hasPlants && status === 'undetermined';

  async function changeNotify(notify: boolean): Promise<void> {
    const isSaved = await saveSettings({ notify });
    if (isSaved && notify) {
      await requestPermission('notifications');
    }
  }

  return (
    <SettingsCard title={t('reminders.title')}>
      <ToggleRow
        title={t('reminders.toggle')}
        detail={t(isOn ? 'reminders.on' : 'reminders.off')}
        leading={<RowIcon name={isOn ? 'bell-outline' : 'bell-off-outline'} />}
        isOn={isOn}
        onChange={changeNotify}
      />
      {needsPrompt && (
        <Button
          label={t('reminders.allow')}
          onPress={() => requestPermission('notifications')}
        />
      )}
      {isOn && (
        <TimeField
          label={t('reminders.time')}
          hint={t('reminders.timeHint')}
          value={reminderTime}
          onChange={time => saveSettings({ reminderTime: time })}
        />
      )}
    </SettingsCard>
  );
}
