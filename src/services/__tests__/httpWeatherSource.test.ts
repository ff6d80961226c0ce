import type { ServerResponse } from 'node:http';
import {
  startLoopbackServer,
  type LoopbackServer,
} from '../../../dev/testing/loopbackServer';
import { createHttpWeatherSource } from '../httpWeatherSource';

const CURRENT = { temperature_2m: 17.7, relative_humidity_2m: 66, uv_index: 2 };
const DAILY = { precipitation_probability_max: [20], uv_index_max: [3.3] };

let server: LoopbackServer;
let requestUrl: URL;
let handleRequest: (response: ServerResponse) => void;

function setResponse(body: object | string, status = 200) {
  handleRequest = response =>
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
}

function getWeather(signal?: AbortSignal, basePath = '') {
  const source = createHttpWeatherSource(`http://${server.host}${basePath}`);
  return source.get(39.904211, 116.407395, signal);
}

beforeEach(async () => {
  setResponse({ current: CURRENT, daily: DAILY });
  server = await startLoopbackServer((request, response) => {
    requestUrl = new URL(`http://${server.host}${request.url}`);
    handleRequest(response);
  });
});

afterEach(() => server.close());

it("returns the current values with the day's UV maximum and rain chance", async () => {
  expect(await getWeather()).toEqual({
    tempC: 17.7,
    humidityPct: 66,
    uvIndex: 3.3,
    rainChancePct: 20,
  });
});

it('rounds the coordinates to two decimals', async () => {
  await getWeather();
  expect(requestUrl.search).toContain('?latitude=39.90&longitude=116.41&');
});

it('keeps the path and the query string of the base URL', async () => {
  await getWeather(undefined, '/weather/?apikey=KEY');
  expect(requestUrl.pathname).toBe('/weather/v1/forecast');
  expect(requestUrl.searchParams.get('apikey')).toBe('KEY');
});

it('keeps a value of 0', async () => {
  setResponse({
    current: CURRENT,
    daily: { precipitation_probability_max: [0], uv_index_max: [0] },
  });
  expect(await getWeather()).toMatchObject({ uvIndex: 0, rainChancePct: 0 });
});

it('falls back to the current UV index', async () => {
  setResponse({ current: CURRENT, daily: { uv_index_max: [null] } });
  expect(await getWeather()).toMatchObject({ uvIndex: 2 });
});

it.each([
  ['null', { precipitation_probability_max: [null], uv_index_max: [null] }],
  ['missing', undefined],
])('returns null for a %s UV index and rain chance', async (_name, daily) => {
  setResponse({ current: { ...CURRENT, uv_index: null }, daily });
  expect(await getWeather()).toMatchObject({
    uvIndex: null,
    rainChancePct: null,
  });
});

it.each([
  ['a null temperature', { current: { ...CURRENT, temperature_2m: null } }],
  ['a null humidity', { current: { ...CURRENT, relative_humidity_2m: null } }],
  [
    'a humidity above 100',
    { current: { ...CURRENT, relative_humidity_2m: 101 } },
  ],
  ['a response without current values', { daily: DAILY }],
  ['invalid JSON', '{"current":{"temperature_2m":nan}}'],
])('rejects %s', async (_name, body) => {
  setResponse(body);
  await expect(getWeather()).rejects.toThrow();
});

it.each([400, 401, 429, 500, 503])(
  'rejects HTTP %i without quoting the body',
  async status => {
    setResponse({ error: true, reason: 'Latitude 39.90' }, status);
    await expect(getWeather()).rejects.toThrow(
      new Error(`Weather request failed with HTTP ${status}`),
    );
  },
);

it('rejects when the signal times out before the headers', async () => {
  handleRequest = () => {};
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 50);
  await expect(getWeather(controller.signal)).rejects.toMatchObject({
    name: 'AbortError',
  });
});

it('rejects when the signal times out during the body', async () => {
  const controller = new AbortController();
  handleRequest = response => {
    response.writeHead(200).write('{"current":');
    setTimeout(() => controller.abort(), 100);
  };
  await expect(getWeather(controller.signal)).rejects.toMatchObject({
    name: 'AbortError',
  });
});

it('rejects when the connection is refused', async () => {
  await server.close();
  await expect(getWeather()).rejects.toThrow();
});
