export { ArchiveScreen } from './pages/ArchiveScreen';
export { GardenScreen } from './pages/GardenScreen';
