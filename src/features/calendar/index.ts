export { PlantSitterScreen } from './pages/PlantSitterScreen';
