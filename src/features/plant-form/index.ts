export { DiaryEntryScreen } from './pages/DiaryEntryScreen';
export { PlantFormScreen } from './pages/PlantFormScreen';
