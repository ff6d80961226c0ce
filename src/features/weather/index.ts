export { WeatherReaderScreen } from './pages/WeatherReaderScreen';
export { CityPickerScreen } from './pages/CityPickerScreen';
