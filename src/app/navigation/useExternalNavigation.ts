import type { NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { recoverFormDraft } from '../../features/plant-form';
import type { NotificationEvent } from '../../services/notifications';
import { useServices } from '../../shared/hooks/useServices';
import type { RootStackParams } from '../../shared/navigation/routes';

type Navigation = NavigationContainerRef<RootStackParams>;

function openNotificationTarget(
  navigation: Navigation,
  event: NotificationEvent | null,
): void {
  if (event?.type !== 'press' || !navigation.isReady()) {
    return;
  }
  navigation.navigate(
    'Tabs',
    event.channel === 'airing'
      ? { screen: 'CareTab', params: { screen: 'Care', pop: true } }
      : { screen: 'GardenTab', params: { screen: 'Garden', pop: true } },
    { pop: true },
  );
}

/** Follows notification presses and reopens an interrupted form. Returns the handler for the navigation container's `onReady`. */
export function useExternalNavigation(navigation: Navigation): () => void {
  const services = useServices();
  const { crashReporter, device, notifications } = services;

  useEffect(
    () =>
      notifications.subscribe(event =>
        openNotificationTarget(navigation, event),
      ),
    [navigation, notifications],
  );

  return useCallback(async () => {
    try {
      openNotificationTarget(
        navigation,
        await notifications.consumeLaunchPress(),
      );
      await recoverFormDraft(services, navigation);
    } catch (error) {
      crashReporter.captureError(error);
    }
    await device.hideLaunchScreen();
  }, [crashReporter, device, navigation, notifications, services]);
}
