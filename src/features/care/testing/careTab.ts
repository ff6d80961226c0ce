import { fireEventAsync, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { insertSampleGarden } from '../../../../dev/sampleGardens';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressControl } from '../../../../dev/testing/userActions';
import { toCalendarDate } from '../../../domain/calendarDate';
import type { GardenPlant } from '../../../domain/plant';
import { listPlants } from '../../../data/repositories/plants';

export async function createDemoServices(now?: string): Promise<FakeServices> {
  const services = await createTestServices({ now });
  await insertSampleGarden(services, 'demo');
  return services;
}

/** Renders the app on the Care tab, then presses the button named `buttonName`, if given. */
export async function openCareTab(
  services: FakeServices | undefined,
  buttonName?: RegExp,
): Promise<void> {
  await renderApp(services);
  await pressControl('tab', 'Care');
  if (buttonName) {
    await pressControl('button', buttonName);
  }
}

export async function chooseSubject(name: RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByTestId('subject-picker'));
  await pressControl('radio', name);
}

export async function loadPlant(
  { clock, database }: FakeServices,
  nickname: string,
): Promise<GardenPlant> {
  const plants = await listPlants(database, toCalendarDate(clock.now()));
  return plants.find(plant => plant.nickname === nickname)!;
}
