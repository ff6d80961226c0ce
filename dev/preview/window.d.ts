import type { FakeServices } from '../fakes/createFakeServices';
import type { PreviewControls } from './controls';

declare global {
  interface Window {
    /** Set just before the app renders. */
    sprigday: { services: FakeServices; controls: PreviewControls };
  }
}
