import { render, waitFor } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import type { FakeServices } from '../fakes/createFakeServices';
import { createTestServices } from './createTestServices';

/** Renders the whole app and resolves when it has hidden the launch screen. Query it through `screen`. */
export async function renderApp(
  existingServices?: FakeServices,
): Promise<FakeServices> {
  const services = existingServices ?? (await createTestServices());
  services.device.isLaunchScreenVisible = true;
  render(<App services={services} />);
  await waitFor(() =>
    expect(services.device.isLaunchScreenVisible).toBe(false),
  );
  return services;
}
