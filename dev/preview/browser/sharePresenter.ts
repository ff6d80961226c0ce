import type { SharePresenter } from '../../fakes/shareSheet';

/** Downloads a shared file, and shows shared text in a sheet. */
export const browserSharePresenter: SharePresenter = {
  presentFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(
      new Blob([bytes.slice()], { type: mimeType }),
    );
    link.click();
    URL.revokeObjectURL(link.href);
  },

  presentText(text) {
    const content = document.createElement('pre');
    content.textContent = text;
    content.tabIndex = 0;

    const closeButton = document.createElement('button');
    closeButton.textContent = 'Close';
    closeButton.autofocus = true;

    const dialog = document.createElement('dialog');
    dialog.className = 'share-sheet';
    dialog.ariaLabel = 'Share sheet';
    dialog.append(content, closeButton);
    closeButton.addEventListener('click', () => dialog.close());
    dialog.addEventListener('close', () => dialog.remove());
    document.body.append(dialog);
    dialog.showModal();
  },
};
