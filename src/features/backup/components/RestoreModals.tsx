import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Illustration } from '../../../shared/ui/Illustration';
import { ModalFrame } from '../../../shared/ui/ModalFrame';
import type { RestoreFlow } from '../hooks/useRestore';
import { ProgressStatus } from './ProgressStatus';
import { RefusalModal } from './RefusalModal';
import { RestoreConfirmationModal } from './RestoreConfirmationModal';

export function RestoreModals({
  flow,
}: {
  flow: RestoreFlow;
}): ReactElement | null {
  const { t } = useTranslation('backup');
  const { progress, prompt } = flow;
  if (progress?.task === 'restoring') {
    return (
      <ModalFrame title={t('restore.progressTitle')} onClose={null}>
        <Illustration name="garden" width={140} />
        <ProgressStatus
          label={t('restore.progress')}
          fraction={progress.fraction}
        />
      </ModalFrame>
    );
  }
  if (prompt === null) {
    return null;
  }
  return prompt.kind === 'confirmation' ? (
    <RestoreConfirmationModal
      prepared={prompt.prepared}
      onConfirm={() => flow.confirmRestore(prompt.prepared)}
      onClose={flow.dismissPrompt}
    />
  ) : (
    <RefusalModal
      problem={prompt.problem}
      onChooseFile={flow.chooseFile}
      onClose={flow.dismissPrompt}
    />
  );
}
