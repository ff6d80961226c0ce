import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { renderApp } from '../../../../dev/testing/renderApp';

/** React Query delivers the permission statuses in a zero-delay timer. */
function flushQueryNotifications(): Promise<void> {
  return act(() => new Promise<void>(resolve => setTimeout(resolve, 0)));
}

export async function openSettings(services: FakeServices): Promise<void> {
  await renderApp(services);
  fireEvent.press(screen.getByLabelText('Settings'));
  await screen.findByText('Reminders');
  await flushQueryNotifications();
}

export function chooseOption(name: string): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}
