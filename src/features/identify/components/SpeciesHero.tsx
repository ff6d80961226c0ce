import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Species } from '../../../content/species';
import { useLanguage, useSetting } from '../../../shared/hooks/useAppState';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Badge } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { Column, Row } from '../../../shared/ui/Layout';
import { PictureCard } from '../../../shared/ui/PictureCard';
import { PlantImage } from '../../../shared/ui/PlantImage';
import { Text } from '../../../shared/ui/Text';
import { AddSpeciesButton } from './AddSpeciesButton';
import { DifficultyMeter } from './SpeciesMarks';

/** The translation keys of difficulty 1 to 5. */
const DIFFICULTY_KEYS = [
  'veryEasy',
  'easy',
  'moderate',
  'hard',
  'veryHard',
] as const;

export function SpeciesHero({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation(['identify', 'common']);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const hasPetsOrKids = useSetting('wizardAnswer')?.petsOrKids ?? false;
  const { id: speciesId, petSafe, difficulty } = species;
  const difficultyKey = DIFFICULTY_KEYS[difficulty - 1] ?? 'veryHard';
  return (
    <PictureCard
      picture={<PlantImage plant={{ speciesId, photoUri: null }} />}
      aspectRatio={1.15}
      badges={
        <Badge
          icon={petSafe ? 'paw' : 'paw-off'}
          label={t(`common:petSafety.${petSafe ? 'safe' : 'toxic'}`)}
          fill={petSafe ? 'scrim' : 'overdue'}
        />
      }
      footer={
        <Column gap={8}>
          <AddSpeciesButton species={species} hasPetsOrKids={hasPetsOrKids} />
          <Button
            icon="magnify-plus-outline"
            label={t('detail.magnify')}
            variant="secondary"
            onPress={() => navigation.navigate('LeafMagnifier', { speciesId })}
          />
        </Column>
      }
    >
      <Row isWrapping gap={6} style={styles.facts}>
        <Text variant="latinName" color="secondaryText">
          {species.latinName}
        </Text>
        <Row gap={6}>
          <DifficultyMeter difficulty={difficulty} />
          <Text variant="captionBold">
            {t(`difficulty.levels.${difficultyKey}`)}
          </Text>
        </Row>
      </Row>
      <Text>{species.summary[language]}</Text>
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  facts: { justifyContent: 'space-between', marginVertical: 4 },
});
