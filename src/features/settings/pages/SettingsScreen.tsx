import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { BackupCard } from '../../backup';
import { NotificationsDeniedNotice } from '../../reminders';
import { AboutCard } from '../components/AboutCard';
import { DisplayCard } from '../components/DisplayCard';
import { HemisphereOffer } from '../components/HemisphereOffer';
import { RemindersCard } from '../components/RemindersCard';
import { WeatherCard } from '../components/WeatherCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('actions.settings')}>
      <RemindersCard />
      <NotificationsDeniedNotice />
      <DisplayCard />
      <WeatherCard />
      <HemisphereOffer />
      <BackupCard />
      <AboutCard />
    </ScrollScreen>
  );
}
