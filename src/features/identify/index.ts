export { SpeciesDetailScreen } from './pages/SpeciesDetailScreen';
export { SpeciesExplorerScreen } from './pages/SpeciesExplorerScreen';
export { WizardScreen } from './pages/WizardScreen';
export { LeafMagnifierScreen } from './pages/LeafMagnifierScreen';
