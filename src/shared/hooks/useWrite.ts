import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoImportError } from '../../data/photoStorage';
import { type Settings, updateSettings } from '../../data/settings';
import type { Services } from '../../services';
import { useServices } from './useServices';
import { useSnackbar } from './useSnackbar';

/** Resolves to whether the write succeeded. */
export type RunWrite = (
  write: (services: Services) => Promise<unknown>,
) => Promise<boolean>;

/** Returns a function that runs a write, and shows and reports its failure. */
export function useWrite(): RunWrite {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const { t } = useTranslation();
  return useCallback(
    async write => {
      try {
        await write(services);
        return true;
      } catch (error) {
        services.crashReporter.captureError(error);
        const isPhotoError = error instanceof PhotoImportError;
        showSnackbar({
          text: t(isPhotoError ? 'errors.photo' : 'errors.write'),
          isError: true,
        });
        return false;
      }
    },
    [services, showSnackbar, t],
  );
}

export function useUpdateSettings(): (
  changes: Partial<Settings>,
) => Promise<boolean> {
  const runWrite = useWrite();
  return useCallback(
    changes => runWrite(services => updateSettings(services, changes)),
    [runWrite],
  );
}
