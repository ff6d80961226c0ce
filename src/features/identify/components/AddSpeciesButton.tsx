import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Species } from '../../../content/species';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { ConfirmModal } from '../../../shared/ui/ConfirmModal';

interface Props {
  species: Species;
  /** When true, a toxic species needs a confirmation. */
  hasPetsOrKids: boolean;
  variant?: 'primary' | 'secondary';
}

export function AddSpeciesButton({
  species,
  hasPetsOrKids,
  variant,
}: Props): ReactElement {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = species.name[language];
  const needsConfirmation = hasPetsOrKids && !species.petSafe;

  function openPlantForm(): void {
    setIsConfirming(false);
    navigation.navigate('PlantForm', { speciesId: species.id });
  }

  return (
    <>
      <Button
        icon="plus"
        label={t('add.action')}
        accessibilityLabel={t('add.actionFor', { name })}
        variant={variant}
        onPress={
          needsConfirmation ? () => setIsConfirming(true) : openPlantForm
        }
      />
      {isConfirming && (
        <ConfirmModal
          title={t('add.toxicTitle', { name })}
          message={t('add.toxicMessage', {
            toxicity: species.toxicity[language],
          })}
          confirmLabel={t('add.confirm')}
          onConfirm={openPlantForm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
