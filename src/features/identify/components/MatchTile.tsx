import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Species } from '../../../content/species';
import type { SpeciesMatch } from '../../../domain/wizardScore';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Badge } from '../../../shared/ui/Badge';
import { Column, Row } from '../../../shared/ui/Layout';
import { PictureCard } from '../../../shared/ui/PictureCard';
import { PlantImage } from '../../../shared/ui/PlantImage';
import { Text } from '../../../shared/ui/Text';
import { AddSpeciesButton } from './AddSpeciesButton';
import { ScoreBreakdown } from './ScoreBreakdown';
import { DifficultyMeter, PetSafetyMark } from './SpeciesMarks';

interface Props {
  match: SpeciesMatch<Species>;
  /** 1 is the best match. */
  rank: number;
  hasPetsOrKids: boolean;
}

export function MatchTile({
  match: { species, points, score },
  rank,
  hasPetsOrKids,
}: Props): ReactElement {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const speciesId = species.id;
  const isBest = rank === 1;
  return (
    <PictureCard
      picture={<PlantImage plant={{ speciesId, photoUri: null }} />}
      aspectRatio={isBest ? 1.35 : 1.7}
      onPress={() => navigation.navigate('SpeciesDetail', { speciesId })}
      badges={
        <>
          <Badge
            icon={isBest ? 'star' : 'star-outline'}
            label={isBest ? t('results.best') : t('results.rank', { rank })}
            fill={isBest ? 'primary' : 'scrim'}
          />
          {hasPetsOrKids && !species.petSafe && (
            <Badge icon="paw-off" label={t('results.toxic')} fill="overdue" />
          )}
        </>
      }
      footer={
        <>
          <ScoreBreakdown points={points} />
          <AddSpeciesButton
            species={species}
            hasPetsOrKids={hasPetsOrKids}
            variant={isBest ? 'primary' : 'secondary'}
          />
        </>
      }
    >
      <Row>
        <Column gap={4} isFlexible>
          <Text variant="title">{species.name[language]}</Text>
          <Row>
            <DifficultyMeter difficulty={species.difficulty} />
            <PetSafetyMark isSafe={species.petSafe} />
          </Row>
        </Column>
        <Column gap={0} style={styles.score}>
          <Text variant="header" color="accent">
            {score}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('results.pointsUnit')}
          </Text>
        </Column>
      </Row>
    </PictureCard>
  );
}

const styles = StyleSheet.create({ score: { alignItems: 'center' } });
