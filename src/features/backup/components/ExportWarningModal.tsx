import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmModal } from '../../../shared/ui/ConfirmModal';
import { describeLimit } from '../describeProblem';
import type { ExportFlow } from '../hooks/useExport';

export function ExportWarningModal({
  flow,
}: {
  flow: ExportFlow;
}): ReactElement | null {
  const { t } = useTranslation('backup');
  const file = flow.flaggedFile;
  if (file === null) {
    return null;
  }
  const count = file.missingPhotoCount;
  const texts =
    file.exceededLimit === null
      ? {
          title: t('warning.missingPhotosTitle', { count }),
          message: t('warning.missingPhotos', { count }),
          confirmLabel: t('warning.share'),
        }
      : {
          title: t('warning.tooLargeTitle'),
          message: t('warning.tooLarge', {
            reason: describeLimit(file.exceededLimit, t),
          }),
          confirmLabel: t('warning.shareAnyway'),
        };
  return (
    <ConfirmModal
      {...texts}
      isDestructive={false}
      onConfirm={() => flow.shareFile(file)}
      onClose={flow.dismissFlaggedFile}
    />
  );
}
