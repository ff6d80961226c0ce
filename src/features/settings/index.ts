export { HemisphereOffer } from './components/HemisphereOffer';
export { LicencesScreen } from './pages/LicencesScreen';
export { PrivacyScreen } from './pages/PrivacyScreen';
export { SettingsScreen } from './pages/SettingsScreen';
