import { type City } from '../../../content/cities';
import type { Settings } from '../../../data/settings';
import { useSetting } from '../../../shared/hooks/useAppState';
import { useChosenCity } from '../../../shared/hooks/useChosenCity';
import { useRequestPermission } from '../../../shared/hooks/usePermission';
import { useUpdateSettings } from '../../../shared/hooks/useWrite';
import { useAppNavigation } from '../../../shared/navigation/routes';

interface LocationChoice {
  isDeviceSelected: boolean;
  selectedCity: City | null;
  chooseCity: (city: City) => Promise<void>;
  chooseDevice: () => Promise<void>;
}

/** Each choice saves the location settings and then closes the screen. */
export function useLocationChoice(): LocationChoice {
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const requestPermission = useRequestPermission();
  const isDeviceSelected = useSetting('locationMode') === 'device';
  const savedCity = useChosenCity();

  async function saveLocation(changes: Partial<Settings>): Promise<void> {
    // The focus check stops a second tap from also closing the previous screen.
    if ((await updateSettings(changes)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    isDeviceSelected,
    selectedCity: isDeviceSelected ? null : savedCity,
    chooseCity: city => saveLocation({ locationMode: 'manual', city: city.id }),
    async chooseDevice() {
      if ((await requestPermission('location')) === 'granted') {
        await saveLocation({ locationMode: 'device' });
      }
    },
  };
}
