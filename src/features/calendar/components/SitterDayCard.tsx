import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSpeciesProfile } from '../../../content/species';
import { joinDetails } from '../../../i18n/formatters';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { Card } from '../../../shared/ui/Card';
import { Column, Row } from '../../../shared/ui/Layout';
import { PlantThumbnail } from '../../../shared/ui/PlantImage';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import type { SitterDay } from '../sitterSheet';

const MAX_PREVIEW_COUNT = 3;

export function SitterDayCard({ date, plants }: SitterDay): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const hiddenCount = plants.length - MAX_PREVIEW_COUNT;
  return (
    <Card>
      <SectionHeader title={formatDate(date, 'weekdayLong')} />
      {plants.slice(0, MAX_PREVIEW_COUNT).map(plant => (
        <Row key={plant.id} accessible>
          <PlantThumbnail plant={plant} />
          <Column gap={0} isFlexible>
            <Text variant="label">
              {joinDetails(plant.nickname, plant.location)}
            </Text>
            <Text variant="caption" color="secondaryText">
              {getSpeciesProfile(plant.speciesId).soilTest[language]}
            </Text>
          </Column>
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('sitter.more', { hiddenCount })}
        </Text>
      )}
    </Card>
  );
}
