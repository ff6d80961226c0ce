import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCATION_MODES, type LocationMode } from '../../../data/settings';
import { useLanguage, useSetting } from '../../../shared/hooks/useAppState';
import {
  usePermissionStatus,
  useRequestPermission,
} from '../../../shared/hooks/usePermission';
import { useServices } from '../../../shared/hooks/useServices';
import { useUpdateSettings } from '../../../shared/hooks/useWrite';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowIcon } from '../../../shared/ui/RowIcon';
import { useChosenCity } from '../../../shared/hooks/useChosenCity';
import { ChoiceField } from './ChoiceField';

function CityRow(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const city = useChosenCity();
  const cityName = city?.name[language];
  return (
    <ListRow
      aria-label={cityName && t('location.changeCity', { city: cityName })}
      title={cityName ?? t('location.chooseCity')}
      detail={city?.region[language]}
      leading={<RowIcon name="city-variant-outline" />}
      onPress={() => navigation.navigate('CityPicker')}
    />
  );
}

function LocationPermissionButton(): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const { permissions } = useServices();
  const requestPermission = useRequestPermission();
  switch (usePermissionStatus('location')) {
    case 'undetermined':
      return (
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label={t('location.allow')}
          onPress={() => requestPermission('location')}
        />
      );
    case 'denied':
      return (
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t('common:actions.openSettings')}
          onPress={() => permissions.openSettings()}
        />
      );
    default:
      return null;
  }
}

export function LocationField(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const saveSettings = useUpdateSettings();
  const requestPermission = useRequestPermission();
  const currentMode = useSetting('locationMode');
  const city = useChosenCity();
  const status = usePermissionStatus('location');
  const isDenied = currentMode === 'device' && status === 'denied';

  async function changeMode(locationMode: LocationMode): Promise<void> {
    if (locationMode === 'manual' && city === null) {
      // The picker sets the mode with the city, so that Back leaves both unchanged.
      navigation.navigate('CityPicker');
      return;
    }
    if (locationMode === 'device') {
      await requestPermission('location');
    }
    await saveSettings({ locationMode });
  }

  return (
    <>
      <ChoiceField
        label={t('location.mode')}
        hint={t(`location.hints.${currentMode}`)}
        error={isDenied ? t('location.hints.denied') : undefined}
        values={LOCATION_MODES}
        getLabel={mode => t(`location.modes.${mode}`)}
        value={currentMode}
        onChange={changeMode}
      />
      {currentMode === 'manual' ? <CityRow /> : <LocationPermissionButton />}
    </>
  );
}
