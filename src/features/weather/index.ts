export { WeatherReaderScreen } from './pages/WeatherReaderScreen';
export { CityPickerScreen } from './pages/CityPickerScreen';
export { WeatherAttribution } from './components/WeatherAttribution';
export { useWeatherRefresh } from './hooks/useWeatherRefresh';
