export { PlantSitterScreen } from './pages/PlantSitterScreen';
export { CalendarView } from './components/CalendarView';
