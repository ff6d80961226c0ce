import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsCard } from '../../../shared/ui/SettingsCard';
import { useErase } from '../hooks/useErase';
import { useExport } from '../hooks/useExport';
import { useRestore } from '../hooks/useRestore';
import { ActionRow } from './ActionRow';
import { EraseModals } from './EraseModals';
import { ExportWarningModal } from './ExportWarningModal';
import { RestoreModals } from './RestoreModals';

/** Export, backup, restore and erase, for the Settings screen. */
export function BackupCard(): ReactElement {
  const { t } = useTranslation('backup');
  const exportFlow = useExport();
  const restoreFlow = useRestore();
  const eraseFlow = useErase();
  const progress = exportFlow.progress ?? restoreFlow.progress;
  const isBusy = progress !== null;

  return (
    <SettingsCard title={t('title')}>
      <ActionRow
        icon="folder-zip-outline"
        title={t('archive.title')}
        detail={t('archive.detail')}
        progressLabel={t('archive.progress')}
        fraction={progress?.task === 'archive' ? progress.fraction : null}
        isDisabled={isBusy}
        onPress={() => exportFlow.startExport('archive')}
      />
      <ActionRow
        icon="file-export-outline"
        title={t('export.title')}
        detail={t('export.detail')}
        progressLabel={t('export.progress')}
        fraction={progress?.task === 'json' ? progress.fraction : null}
        isDisabled={isBusy}
        onPress={() => exportFlow.startExport('json')}
      />
      <ActionRow
        icon="backup-restore"
        title={t('restore.title')}
        detail={t('restore.detail')}
        progressLabel={t('restore.checking')}
        fraction={progress?.task === 'checking' ? progress.fraction : null}
        isDisabled={isBusy}
        onPress={restoreFlow.chooseFile}
      />
      <ActionRow
        icon="delete-outline"
        title={t('erase.title')}
        detail={t('erase.detail')}
        isDestructive
        isDisabled={isBusy}
        onPress={eraseFlow.requestErase}
      />
      <ExportWarningModal flow={exportFlow} />
      <RestoreModals flow={restoreFlow} />
      <EraseModals flow={eraseFlow} />
    </SettingsCard>
  );
}
