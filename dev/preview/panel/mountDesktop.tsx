import { createRoot } from 'react-dom/client';
import { Desktop } from './Desktop';
import './panel.css';

export function mountDesktop(container: HTMLElement): void {
  createRoot(container).render(<Desktop />);
}
