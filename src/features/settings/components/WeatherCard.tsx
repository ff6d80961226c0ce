import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HEMISPHERES } from '../../../domain/season';
import { useSeason, useSetting } from '../../../shared/hooks/useAppState';
import { useServices } from '../../../shared/hooks/useServices';
import { useUpdateSettings } from '../../../shared/hooks/useWrite';
import { SettingsCard } from '../../../shared/ui/SettingsCard';
import { Text } from '../../../shared/ui/Text';
import { ChoiceField } from './ChoiceField';
import { LocationField } from './LocationField';

export function WeatherCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { weatherSource } = useServices();
  const saveSettings = useUpdateSettings();
  const currentHemisphere = useSetting('hemisphere');
  const season = useSeason();
  return (
    <SettingsCard title={t('location.title')}>
      {weatherSource ? (
        <LocationField />
      ) : (
        <Text color="secondaryText">{t('location.hints.unavailable')}</Text>
      )}
      <ChoiceField
        label={t('hemisphere.label')}
        hint={t(`hemisphere.hints.${currentHemisphere}`, {
          season: t(`hemisphere.seasons.${season}`),
        })}
        values={HEMISPHERES}
        getLabel={hemisphere => t(`hemisphere.names.${hemisphere}`)}
        value={currentHemisphere}
        onChange={hemisphere =>
          saveSettings({ hemisphere, isHemisphereOfferDismissed: true })
        }
      />
    </SettingsCard>
  );
}
