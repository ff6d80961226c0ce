import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createJsonExport,
  createPhotoBackup,
  type ExportFile,
} from '../../../data/backup/createExport';
import { useServices } from '../../../shared/hooks/useServices';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useProgress } from './useProgress';

const EXPORTERS = { json: createJsonExport, archive: createPhotoBackup };

type ExportKind = keyof typeof EXPORTERS;

export interface ExportFlow {
  progress: { task: ExportKind; fraction: number } | null;
  /** A file that is incomplete or too large to restore, which waits for the user's decision. */
  flaggedFile: ExportFile | null;
  startExport(kind: ExportKind): Promise<void>;
  shareFile(file: ExportFile): Promise<void>;
  dismissFlaggedFile(): void;
}

/** Shows no success message: the share sheet does not report whether the file was saved. */
export function useExport(): ExportFlow {
  const { t } = useTranslation('backup');
  const services = useServices();
  const showSnackbar = useSnackbar();
  const [progress, trackProgress] = useProgress<ExportKind>();
  const [flaggedFile, setFlaggedFile] = useState<ExportFile | null>(null);

  async function shareFile({ path, mimeType }: ExportFile): Promise<void> {
    setFlaggedFile(null);
    try {
      await services.shareSheet.shareFile(path, mimeType);
    } catch (error) {
      services.crashReporter.captureError(error);
      showSnackbar({ text: t('export.shareFailed'), isError: true });
    }
  }

  async function startExport(kind: ExportKind): Promise<void> {
    try {
      const file = await trackProgress(kind, onProgress =>
        EXPORTERS[kind](services, onProgress),
      );
      if (file.exceededLimit !== null || file.missingPhotoCount > 0) {
        setFlaggedFile(file);
      } else {
        await shareFile(file);
      }
    } catch (error) {
      services.crashReporter.captureError(error);
      showSnackbar({ text: t('export.failed'), isError: true });
    }
  }

  return {
    progress,
    flaggedFile,
    startExport,
    shareFile,
    dismissFlaggedFile: () => setFlaggedFile(null),
  };
}
