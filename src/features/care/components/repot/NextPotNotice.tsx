import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GardenPlant } from '../../../../domain/plant';
import { suggestPotDiameter } from '../../../../domain/repotting';
import { Button } from '../../../../shared/ui/Button';
import { Notice } from '../../../../shared/ui/Notice';
import { RepotModal } from './RepotModal';

interface Props {
  plant: GardenPlant | null;
  /** True when the verdict advises repotting. */
  isAdvised: boolean;
  onSaved: () => void;
}

export function NextPotNotice({
  plant,
  isAdvised,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation('care');
  const [isLogging, setIsLogging] = useState(false);

  if (plant === null) {
    return (
      <Notice
        icon="shovel"
        color="repot"
        title={t('repot.nextPot.generalTitle')}
        message={t('repot.nextPot.generalMessage')}
      />
    );
  }

  const diameters = {
    from: plant.potDiameterCm,
    to: suggestPotDiameter(plant.potDiameterCm),
  };
  const isLargest = diameters.from === diameters.to;
  return (
    <Notice
      icon="shovel"
      color="repot"
      title={t('repot.nextPot.title', diameters)}
      message={t(
        isLargest ? 'repot.nextPot.largest' : 'repot.nextPot.message',
        diameters,
      )}
    >
      <Button
        label={t('repot.log')}
        variant={isAdvised ? 'primary' : 'secondary'}
        onPress={() => setIsLogging(true)}
      />
      {isLogging && (
        <RepotModal
          plant={plant}
          onSaved={onSaved}
          onClose={() => setIsLogging(false)}
        />
      )}
    </Notice>
  );
}
