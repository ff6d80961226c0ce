import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  discardRestore,
  type PreparedRestore,
  prepareRestore,
} from '../../../data/backup/prepareRestore';
import { restoreBackup } from '../../../data/backup/restoreBackup';
import {
  type RestoreProblem,
  RestoreRefusedError,
} from '../../../data/backup/restoreProblem';
import { getDefaultSettings } from '../../../data/settings';
import { useServices } from '../../../shared/hooks/useServices';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useProgress } from './useProgress';
import { useReturnToGarden } from './useReturnToGarden';

type RestoreTask = 'checking' | 'restoring';

type RestorePrompt =
  | { kind: 'confirmation'; prepared: PreparedRestore }
  | { kind: 'refusal'; problem: RestoreProblem };

export interface RestoreFlow {
  progress: { task: RestoreTask; fraction: number } | null;
  prompt: RestorePrompt | null;
  chooseFile(): Promise<void>;
  confirmRestore(prepared: PreparedRestore): Promise<void>;
  dismissPrompt(): void;
}

export function useRestore(): RestoreFlow {
  const { t } = useTranslation('backup');
  const services = useServices();
  const showSnackbar = useSnackbar();
  const returnToGarden = useReturnToGarden();
  const [progress, trackProgress] = useProgress<RestoreTask>();
  const [prompt, setPrompt] = useState<RestorePrompt | null>(null);
  const { crashReporter, documentPicker } = services;

  async function chooseFile(): Promise<void> {
    setPrompt(null);
    try {
      const prepared = await trackProgress('checking', async onProgress => {
        const file = await documentPicker.pick();
        return file && prepareRestore(services, file, onProgress);
      });
      setPrompt(prepared && { kind: 'confirmation', prepared });
    } catch (error) {
      if (error instanceof RestoreRefusedError) {
        setPrompt({ kind: 'refusal', problem: error.problem });
      } else {
        crashReporter.captureError(error);
        showSnackbar({ text: t('restore.unreadable'), isError: true });
      }
    }
  }

  function finishRestore({ data }: PreparedRestore): void {
    const { language } = {
      ...getDefaultSettings(services),
      ...data.settings,
    };
    returnToGarden();
    showSnackbar({ text: t('restore.done', { lng: language }) });
  }

  async function confirmRestore(prepared: PreparedRestore): Promise<void> {
    setPrompt(null);
    try {
      await trackProgress('restoring', onProgress =>
        restoreBackup(services, prepared, onProgress),
      );
    } catch (error) {
      crashReporter.captureError(error);
      showSnackbar({ text: t('restore.failed'), isError: true });
      return;
    }
    finishRestore(prepared);
  }

  function dismissPrompt(): void {
    if (prompt?.kind === 'confirmation') {
      discardRestore(services, prompt.prepared);
    }
    setPrompt(null);
  }

  return { progress, prompt, chooseFile, confirmRestore, dismissPrompt };
}
