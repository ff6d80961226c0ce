import { useEffect } from 'react';
import { useActivePlants, useSetting } from '../../../shared/hooks/useAppState';
import { useRequestPermission } from '../../../shared/hooks/usePermission';
import { useServices } from '../../../shared/hooks/useServices';

/** Asks for the notification permission once the garden has a plant, whether saved or restored. */
export function useNotificationPrompt(): void {
  const { crashReporter } = useServices();
  const requestPermission = useRequestPermission();
  const isEnabled = useSetting('notify');
  const hasPlants = useActivePlants().length > 0;
  useEffect(() => {
    if (isEnabled && hasPlants) {
      requestPermission('notifications').catch(error =>
        crashReporter.captureError(error),
      );
    }
  }, [crashReporter, hasPlants, isEnabled, requestPermission]);
}
