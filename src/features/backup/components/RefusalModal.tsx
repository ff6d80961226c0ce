import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  RestoreProblem,
  ValueLocation,
} from '../../../data/backup/restoreProblem';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Illustration } from '../../../shared/ui/Illustration';
import { InfoTile } from '../../../shared/ui/InfoTile';
import { Column, Row } from '../../../shared/ui/Layout';
import { ModalFrame } from '../../../shared/ui/ModalFrame';
import { Text } from '../../../shared/ui/Text';
import {
  describeCause,
  describeField,
  describeRecord,
} from '../describeProblem';

function LocationTiles({
  location,
}: {
  location: ValueLocation;
}): ReactElement {
  const { t } = useTranslation('backup');
  return (
    <Column gap={8}>
      <InfoTile
        icon="file-search-outline"
        color="secondaryText"
        label={t('refusal.where')}
        value={describeRecord(location, t)}
      />
      {location.field !== undefined && (
        <InfoTile
          icon="alert-circle-outline"
          color="danger"
          label={t('refusal.field')}
          value={describeField(location.field, t)}
        />
      )}
    </Column>
  );
}

interface Props {
  problem: RestoreProblem;
  onChooseFile: () => void;
  onClose: () => void;
}

export function RefusalModal({
  problem,
  onChooseFile,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('backup');
  return (
    <ModalFrame title={t('refusal.title')} onClose={onClose}>
      {!('location' in problem) && <Illustration name="error" width={140} />}
      <Text role="alert">{describeCause(problem, t)}</Text>
      {'location' in problem && <LocationTiles location={problem.location} />}
      <Row gap={8}>
        <Icon name="shield-check-outline" color="accent" size={18} />
        <Column isFlexible>
          <Text variant="caption" color="secondaryText">
            {t('refusal.unchanged')}
          </Text>
        </Column>
      </Row>
      <Button label={t('refusal.chooseAnother')} onPress={onChooseFile} />
    </ModalFrame>
  );
}
