import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreparedRestore } from '../../../data/backup/prepareRestore';
import { toCalendarDate, toClockTime } from '../../../domain/calendarDate';
import { useAllPlants } from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { Button } from '../../../shared/ui/Button';
import { Grid } from '../../../shared/ui/Grid';
import { InfoTile } from '../../../shared/ui/InfoTile';
import { Column, Row } from '../../../shared/ui/Layout';
import { ModalFrame } from '../../../shared/ui/ModalFrame';
import { RowIcon } from '../../../shared/ui/RowIcon';
import { Text } from '../../../shared/ui/Text';

interface SummaryProps {
  prepared: PreparedRestore;
}

function FileSummary({ prepared }: SummaryProps): ReactElement {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatters();
  const { exportedAt } = prepared.data;
  return (
    <Row>
      <RowIcon name="file-check-outline" />
      <Column gap={0} isFlexible>
        <Text variant="label">
          {t('summary.exportedAt', {
            date: formatDate(toCalendarDate(exportedAt), 'shortWithYear'),
            time: toClockTime(exportedAt),
          })}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {prepared.fileName}
        </Text>
      </Column>
    </Row>
  );
}

function ContentCounts({ prepared }: SummaryProps): ReactElement {
  const { t } = useTranslation('backup');
  const { plants, careEvents, diaryEntries } = prepared.data;
  const formatTotal = (total: number): string => t('summary.total', { total });
  return (
    <Grid gap={8}>
      <InfoTile
        icon="sprout"
        color="accent"
        label={t('summary.plants')}
        value={formatTotal(plants.length)}
      />
      <InfoTile
        icon="water"
        color="water"
        label={t('summary.careEvents')}
        value={formatTotal(careEvents.length)}
      />
      <InfoTile
        icon="notebook-outline"
        color="accent"
        label={t('summary.diaryEntries')}
        value={formatTotal(diaryEntries.length)}
      />
      <InfoTile
        icon="image-outline"
        color="repot"
        label={t('summary.photos')}
        value={formatTotal(prepared.availablePhotoCount)}
      />
    </Grid>
  );
}

interface Props extends SummaryProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreConfirmationModal({
  prepared,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const plantCount = useAllPlants().length;
  const hasPlants = plantCount > 0;
  return (
    <ModalFrame title={t('summary.title')} onClose={onClose}>
      <FileSummary prepared={prepared} />
      <ContentCounts prepared={prepared} />
      {prepared.missingPhotoCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('summary.missingPhotos', { count: prepared.missingPhotoCount })}
        </Text>
      )}
      <Text>
        {hasPlants
          ? t('summary.replaces', { count: plantCount })
          : t('summary.replacesSettings')}
      </Text>
      <Column gap={8}>
        <Button
          label={t(hasPlants ? 'summary.replace' : 'summary.restore')}
          variant={hasPlants ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button
          label={t('common:actions.cancel')}
          variant="secondary"
          onPress={onClose}
        />
      </Column>
    </ModalFrame>
  );
}
