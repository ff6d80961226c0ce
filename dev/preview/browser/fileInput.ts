import type { DocumentChoice } from '../../fakes/documentPicker';
import type { PhotoChoice } from '../../fakes/photos';

async function chooseFile(accept: string): Promise<DocumentChoice | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  return file
    ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
    : null;
}

export async function choosePhoto(): Promise<PhotoChoice> {
  return (await chooseFile('image/*'))?.bytes ?? 'cancelled';
}

export function chooseDocument(): Promise<DocumentChoice | null> {
  return chooseFile('');
}
