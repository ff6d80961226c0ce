import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findSpecies } from '../../../../content/species';
import { joinDetails } from '../../../../i18n/formatters';
import { useFormatters } from '../../../../shared/hooks/useFormatters';
import { ListRow, type ListRowProps } from '../../../../shared/ui/ListRow';
import { PlantThumbnail } from '../../../../shared/ui/PlantImage';
import type { Subject } from '../../hooks/useSubject';

interface Props extends Omit<ListRowProps, 'title' | 'detail' | 'leading'> {
  subject: Subject;
}

export function SubjectRow({
  subject: { plant, speciesId },
  ...rowProps
}: Props): ReactElement {
  const { t } = useTranslation('care');
  const { getSpeciesName } = useFormatters();
  const speciesName = getSpeciesName(plant ?? { speciesId, speciesName: '' });
  return (
    <ListRow
      {...rowProps}
      title={plant?.nickname ?? speciesName}
      detail={
        plant
          ? joinDetails(speciesName, plant.location)
          : (findSpecies(speciesId)?.latinName ?? t('subject.generalAdvice'))
      }
      leading={
        <PlantThumbnail plant={plant ?? { speciesId, photoUri: null }} />
      }
    />
  );
}
