import { createRoot } from 'react-dom/client';
import { InteractionManager } from 'react-native';
import { App } from '../../src/app/App';
import { subscribeToReminderEvents } from '../../src/features/reminders';
import { i18n } from '../../src/i18n';
import { applyFontScale } from './browser/fontScale';
import { filterRendererWarnings } from './browser/rendererWarnings';
import { createPreviewControls } from './controls';
import { createPreviewServices } from './createPreviewServices';
import { applyPresets } from './presets';

const INTERACTION_DEADLINE_MS = 100;

/** `insets` is `top,bottom` in pixels. */
function applyInsets(insets: string): void {
  const [top = 0, bottom = 0] = insets.split(',').map(Number);
  const { style } = document.documentElement;
  style.setProperty('--inset-top', `${top}px`);
  style.setProperty('--inset-bottom', `${bottom}px`);
}

/** Text is measured with its real font from the first frame, as on the phone. */
async function loadFonts(): Promise<void> {
  await Promise.all([...document.fonts].map(font => font.load()));
}

/** The document's language selects the Simplified Chinese forms of CJK glyphs. */
function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language === 'zh' ? 'zh-Hans' : language;
}

export async function mountApp(container: HTMLElement): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  filterRendererWarnings();
  // With a deadline, lists add rows on a timer, as on the phone. Without one they wait for an idle
  // callback, which the browser can withhold.
  InteractionManager.setDeadline(INTERACTION_DEADLINE_MS);
  i18n.on('languageChanged', setDocumentLanguage);
  applyInsets(parameters.get('insets') ?? '0,0');
  applyFontScale(Number(parameters.get('fontScale') ?? 1));

  const [{ services, saveDatabaseSnapshot }] = await Promise.all([
    createPreviewServices(),
    loadFonts(),
  ]);
  const controls = await createPreviewControls(services, saveDatabaseSnapshot);
  await applyPresets(parameters, services, controls);

  window.sprigday = { services, controls };

  const appServices =
    parameters.get('weather') === 'none'
      ? { ...services, weatherSource: null }
      : services;
  subscribeToReminderEvents(appServices);

  performance.mark('preview:render');
  createRoot(container).render(<App services={appServices} />);
}
