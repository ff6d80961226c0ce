import { render, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { App } from '../../src/app/App';
import { subscribeToReminderEvents } from '../../src/features/reminders';
import type { FakeServices } from '../fakes/createFakeServices';
import { createTestServices } from './createTestServices';

/** Subscribes to notification actions as the phone's entry point does, until unmounted. */
function TestRoot({ services }: { services: FakeServices }) {
  useEffect(() => subscribeToReminderEvents(services), [services]);
  return <App services={services} />;
}

/** Renders the whole app and resolves when it has hidden the launch screen. Query it through `screen`. */
export async function renderApp(
  existingServices?: FakeServices,
): Promise<FakeServices> {
  const services = existingServices ?? (await createTestServices());
  services.device.isLaunchScreenVisible = true;
  render(<TestRoot services={services} />);
  await waitFor(() =>
    expect(services.device.isLaunchScreenVisible).toBe(false),
  );
  return services;
}
