import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eraseAllData } from '../../../data/backup/eraseAllData';
import { getDefaultSettings } from '../../../data/settings';
import { useServices } from '../../../shared/hooks/useServices';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useReturnToGarden } from './useReturnToGarden';

export interface EraseFlow {
  step: 'idle' | 'confirming' | 'erasing';
  requestErase(): void;
  confirmErase(): Promise<void>;
  cancelErase(): void;
}

export function useErase(): EraseFlow {
  const { t } = useTranslation('backup');
  const services = useServices();
  const showSnackbar = useSnackbar();
  const returnToGarden = useReturnToGarden();
  const [step, setStep] = useState<EraseFlow['step']>('idle');

  async function confirmErase(): Promise<void> {
    setStep('erasing');
    try {
      await eraseAllData(services);
      returnToGarden();
      const { language } = getDefaultSettings(services);
      showSnackbar({ text: t('erase.done', { lng: language }) });
    } catch (error) {
      services.crashReporter.captureError(error);
      showSnackbar({ text: t('erase.failed'), isError: true });
    }
    setStep('idle');
  }

  return {
    step,
    requestErase: () => setStep('confirming'),
    confirmErase,
    cancelErase: () => setStep('idle'),
  };
}
