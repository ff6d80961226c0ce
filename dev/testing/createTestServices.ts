import { prepareDatabase } from '../../src/data/prepareDatabase';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../fakes/createFakeServices';

/** Returns the services of a fresh install, with a migrated database and an empty statement log. */
export async function createTestServices(
  options?: FakeServicesOptions,
): Promise<FakeServices> {
  const services = createFakeServices(options);
  await prepareDatabase(services.database);
  services.database.clearStatements();
  return services;
}
