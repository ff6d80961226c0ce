export { CareScreen } from './pages/CareScreen';
export { PestFirstAidScreen } from './pages/PestFirstAidScreen';
export { PestGuideScreen } from './pages/PestGuideScreen';
export { RepotAdvisorScreen } from './pages/RepotAdvisorScreen';
export { RoutineScreen } from './pages/RoutineScreen';
export { SunlightHeatScreen } from './pages/SunlightHeatScreen';
export { VentilationScreen } from './pages/VentilationScreen';
export { WaterThermometerScreen } from './pages/WaterThermometerScreen';
