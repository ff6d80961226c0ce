import { useEffect, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import type { PhotoSource } from '../../../services/photos';
import { useServices } from '../../../shared/hooks/useServices';
import { type DraftTarget, storedFormDraft } from '../formDraft';

interface PhotoPicker {
  /** Resolves to the temporary URI, or to null when no photo was picked. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
  /** The source that failed in the last attempt. */
  failedSource: PhotoSource | null;
}

/** Picks a photo, and keeps the enclosing form's text in storage while the picker is open. */
export function usePhotoPicker(target: DraftTarget): PhotoPicker {
  const services = useServices();
  const { getValues } = useFormContext();
  const [failedSource, setFailedSource] = useState<PhotoSource | null>(null);
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  const reportError = (error: unknown): void =>
    services.crashReporter.captureError(error);

  async function pickPhoto(source: PhotoSource): Promise<string | null> {
    const texts = Object.fromEntries(
      Object.entries(getValues()).filter(
        ([, value]) => typeof value === 'string',
      ),
    );
    await storedFormDraft.save(services, { target, texts }).catch(reportError);
    const result = await services.photoPicker.pick(source).catch(reportError);
    if (!isMounted.current) {
      // Android recreated the activity, and the new tree recovers the draft.
      return null;
    }
    await storedFormDraft.remove(services).catch(reportError);
    await services.dataChanges.emit({ scope: 'permissions' });
    setFailedSource(!result || result.status === 'unavailable' ? source : null);
    return result?.status === 'picked' ? result.uri : null;
  }

  return { pickPhoto, failedSource };
}
