import { FakeWeatherSource } from '../FakeWeatherSource';

it('rejects a delayed request when its signal aborts', async () => {
  const source = new FakeWeatherSource();
  source.configure({ delayMs: 600_000 });
  const controller = new AbortController();
  const request = source.get(0, 0, controller.signal);
  controller.abort();
  await expect(request).rejects.toThrow('aborted');
});
