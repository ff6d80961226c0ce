import { settingsSchema, updateSettings } from '../../src/data/settings';
import type { FakeServices } from '../fakes/createFakeServices';
import { PERMISSION_NAMES } from '../fakes/permissions';
import type { FakeWeatherBehaviour } from '../FakeWeatherSource';
import { SAMPLE_GARDEN_NAMES } from '../sampleGardens/types';
import type { PreviewControls } from './controls';
import { loadPersistentMap } from './storage/persistentMap';

const WEATHER_PRESETS: Record<string, Partial<FakeWeatherBehaviour>> = {
  fail: { outcome: 'fail' },
  refuse: { outcome: 'refuse' },
  // Longer than the app's 8-second timeout.
  slow: { delayMs: 10_000 },
};

const PERMISSION_STATUSES = ['granted', 'denied', 'undetermined'] as const;

function parseOption<Option extends string>(
  value: string,
  options: readonly Option[],
): Option {
  const option = options.find(candidate => candidate === value);
  if (!option) {
    throw new Error(`Query value "${value}" is not one of ${options}`);
  }
  return option;
}

/**
 * Applies each query parameter whose value differs from that of the previous load.
 * A reload therefore keeps whatever was changed since, and does not seed again.
 */
export async function applyPresets(
  parameters: URLSearchParams,
  services: FakeServices,
  controls: PreviewControls,
): Promise<void> {
  const previousValues = await loadPersistentMap<string | null>('presets');

  async function applyIfChanged(
    name: string,
    applyValue: (value: string | null) => Promise<void> | void,
  ): Promise<void> {
    const value = parameters.get(name);
    if (value !== (previousValues.get(name) ?? null)) {
      await applyValue(value);
      previousValues.set(name, value);
    }
  }

  await applyIfChanged('now', controls.setNow);
  await applyIfChanged('offline', value => controls.setOffline(value === '1'));
  await applyIfChanged('weather', value =>
    controls.setWeather({
      outcome: 'succeed',
      delayMs: 0,
      ...WEATHER_PRESETS[value ?? ''],
    }),
  );
  for (const name of PERMISSION_NAMES) {
    await applyIfChanged(name, value =>
      controls.setPermission(
        name,
        parseOption(value ?? 'undetermined', PERMISSION_STATUSES),
      ),
    );
  }
  for (const name of ['language', 'theme'] as const) {
    await applyIfChanged(name, async value => {
      if (value) {
        const setting = settingsSchema.shape[name].parse(value);
        await updateSettings(services, { [name]: setting });
      }
    });
  }

  const scenario = parameters.get('scenario');
  const seed = parameters.get('seed');
  const gardenKey = `${scenario}:${seed}`;
  if (scenario && gardenKey !== previousValues.get('garden')) {
    await controls.loadSampleGarden(
      parseOption(scenario, SAMPLE_GARDEN_NAMES),
      seed === null ? undefined : Number(seed),
    );
    previousValues.set('garden', gardenKey);
  }
}
