import { configLibrary } from '../../../../dev/testing/nativeLibraries';
import { createNativeServices } from '../createNativeServices';

it.each([undefined, '', ' '])(
  'has no weather source when WEATHER_API_URL is %j',
  url => {
    configLibrary.WEATHER_API_URL = url;
    expect(createNativeServices().weatherSource).toBeNull();
  },
);

it('has a weather source when WEATHER_API_URL is set', () => {
  configLibrary.WEATHER_API_URL = 'https://weather.example';
  expect(createNativeServices().weatherSource).not.toBeNull();
});
