export { PhotoHistoryScreen } from './pages/PhotoHistoryScreen';
export { PlantDetailScreen } from './pages/PlantDetailScreen';
export { PhotoViewerScreen } from './pages/PhotoViewerScreen';
