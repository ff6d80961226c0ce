import { useTranslation } from 'react-i18next';
import {
  createAiringWindow,
  deleteAiringWindow,
  updateAiringWindow,
} from '../../../data/airingEditing';
import type { AiringInput, AiringWindow } from '../../../domain/airing';
import { useRequestPermission } from '../../../shared/hooks/usePermission';
import { useServices } from '../../../shared/hooks/useServices';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useWrite } from '../../../shared/hooks/useWrite';

/** Each action shows its failure, and resolves to whether it succeeded. */
interface AiringActions {
  /** Creates a window when `id` is undefined. */
  saveWindow(id: string | undefined, input: AiringInput): Promise<boolean>;
  deleteWindow(airingWindow: AiringWindow): Promise<boolean>;
}

export function useAiringActions(): AiringActions {
  const { t } = useTranslation('care');
  const runWrite = useWrite();
  const showSnackbar = useSnackbar();
  const requestPermission = useRequestPermission();
  const { crashReporter } = useServices();
  return {
    async saveWindow(id, input) {
      const isSaved = await runWrite(services =>
        id === undefined
          ? createAiringWindow(services, input)
          : updateAiringWindow(services, id, input),
      );
      if (isSaved && input.remind) {
        requestPermission('notifications').catch(error =>
          crashReporter.captureError(error),
        );
      }
      return isSaved;
    },
    deleteWindow: airingWindow =>
      runWrite(async services => {
        const undo = await deleteAiringWindow(services, airingWindow);
        showSnackbar({ text: t('airing.deleted'), undo });
      }),
  };
}
