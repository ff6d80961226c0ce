import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Species } from '../../../content/species';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { useIsLargeText } from '../../../shared/hooks/useLayout';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Row } from '../../../shared/ui/Layout';
import { FadeIn } from '../../../shared/ui/motion';
import { PictureCard } from '../../../shared/ui/PictureCard';
import { PlantImage } from '../../../shared/ui/PlantImage';
import { Text } from '../../../shared/ui/Text';
import { DifficultyMeter, PetSafetyMark } from './SpeciesMarks';

interface Props {
  species: Species;
  index: number;
}

export function SpeciesTile({ species, index }: Props): ReactElement {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const speciesId = species.id;
  return (
    <FadeIn index={index} style={styles.tile}>
      <PictureCard
        picture={<PlantImage plant={{ speciesId, photoUri: null }} />}
        aspectRatio={isLargeText ? 1.3 : 1}
        onPress={() => navigation.navigate('SpeciesDetail', { speciesId })}
        style={styles.tile}
      >
        <Text variant="subtitle">{species.name[language]}</Text>
        <Text variant="latinName" color="secondaryText">
          {species.latinName}
        </Text>
        <Row style={styles.marks}>
          <DifficultyMeter difficulty={species.difficulty} />
          <PetSafetyMark isSafe={species.petSafe} />
        </Row>
      </PictureCard>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  marks: { justifyContent: 'space-between', marginTop: 'auto', paddingTop: 4 },
});
