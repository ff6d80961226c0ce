import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { renderApp } from '../../../../dev/testing/renderApp';

export async function openSettings(services: FakeServices): Promise<void> {
  await renderApp(services);
  fireEvent.press(screen.getByLabelText('Settings'));
  await screen.findByText('Reminders');
}

export function chooseOption(name: string): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}
