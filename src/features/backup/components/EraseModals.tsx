import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllPlants } from '../../../shared/hooks/useAppState';
import { ConfirmModal } from '../../../shared/ui/ConfirmModal';
import { ModalFrame } from '../../../shared/ui/ModalFrame';
import { LoadingState } from '../../../shared/ui/states';
import type { EraseFlow } from '../hooks/useErase';

export function EraseModals({
  flow,
}: {
  flow: EraseFlow;
}): ReactElement | null {
  const { t } = useTranslation('backup');
  const count = useAllPlants().length;
  switch (flow.step) {
    case 'idle':
      return null;
    case 'confirming':
      return (
        <ConfirmModal
          title={t('erase.question')}
          message={
            count === 0
              ? t('erase.messageWithoutPlants')
              : t('erase.message', { count })
          }
          confirmLabel={t('erase.confirm')}
          onConfirm={flow.confirmErase}
          onClose={flow.cancelErase}
        />
      );
    case 'erasing':
      return (
        <ModalFrame title={t('erase.progress')} onClose={null}>
          <LoadingState />
        </ModalFrame>
      );
  }
}
