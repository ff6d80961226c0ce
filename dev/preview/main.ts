const desktopQuery = window.matchMedia('(min-width: 860px)');

async function startPreview(container: HTMLElement): Promise<void> {
  // The phone frame is an iframe of this page, so it takes the second branch.
  if (desktopQuery.matches) {
    const { mountDesktop } = await import('./panel/mountDesktop');
    mountDesktop(container);
  } else {
    const { mountApp } = await import('./mountApp');
    await mountApp(container);
  }
}

desktopQuery.addEventListener('change', () => window.location.reload());

const rootElement = document.getElementById('root');
if (rootElement) {
  startPreview(rootElement);
}
