import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GardenPlant } from '../../../../domain/plant';
import { useActivePlants } from '../../../../shared/hooks/useAppState';
import { GUTTER, RADII, useTheme } from '../../../../shared/theme';
import { Icon, IconDisc } from '../../../../shared/ui/Icon';
import { ListRow } from '../../../../shared/ui/ListRow';
import type { Subject, SubjectSelection } from '../../hooks/useSubject';
import { SubjectModal } from './SubjectModal';
import { SubjectRow } from './SubjectRow';

interface Props {
  subject: Subject | null;
  /** Also offers the species, for a tool that saves nothing to a plant. */
  includesSpecies?: boolean;
  /** Shown while `subject` is null. */
  hint?: string;
  /** `raised` on a card, `surface` on the screen's background. */
  fill?: 'raised' | 'surface';
  onSelect: (selection: SubjectSelection) => void;
}

/** A row that shows what a tool advises on, and opens the list to change it. */
export function SubjectPicker({
  subject,
  includesSpecies = false,
  hint,
  fill = 'surface',
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('care');
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const rowProps = {
    testID: 'subject-picker',
    accessibilityHint: t('subject.choose'),
    trailing: <Icon name="unfold-more-horizontal" color="secondaryText" />,
    style: [styles.row, { backgroundColor: colors[fill] }],
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {subject ? (
        <SubjectRow {...rowProps} subject={subject} />
      ) : (
        <ListRow
          {...rowProps}
          title={t('subject.choose')}
          detail={hint}
          leading={<IconDisc name="sprout-outline" size={46} />}
        />
      )}
      {isOpen && (
        <SubjectModal
          subject={subject}
          includesSpecies={includesSpecies}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface PlantPickerProps extends Pick<Props, 'hint' | 'fill'> {
  plant: GardenPlant | null;
  onSelect: (plantId: string | undefined) => void;
}

/** Offers only the garden's plants, and shows nothing when there is none. */
export function PlantPicker({
  plant,
  onSelect,
  ...props
}: PlantPickerProps): ReactElement | null {
  const hasPlants = useActivePlants().length > 0;
  if (plant === null && !hasPlants) {
    return null;
  }
  return (
    <SubjectPicker
      {...props}
      subject={plant && { speciesId: plant.speciesId, plant }}
      onSelect={({ plantId }) => onSelect(plantId)}
    />
  );
}

const styles = StyleSheet.create({
  row: { padding: 10, paddingRight: GUTTER, borderRadius: RADII.row },
});
