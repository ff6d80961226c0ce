export { DiaryEntryScreen } from './pages/DiaryEntryScreen';
export { PlantFormScreen } from './pages/PlantFormScreen';
export { recoverFormDraft } from './recoverFormDraft';
