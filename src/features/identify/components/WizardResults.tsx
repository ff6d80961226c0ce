import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  findTopMatches,
  type WizardChoices,
} from '../../../domain/wizardScore';
import { joinDetails } from '../../../i18n/formatters';
import { useSetting } from '../../../shared/hooks/useAppState';
import { createStyles, GAP, RADII } from '../../../shared/theme';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { FadeIn } from '../../../shared/ui/motion';
import { useVisibleSpecies } from '../hooks/useVisibleSpecies';
import { FilterHeader } from './FilterHeader';
import { MatchTile } from './MatchTile';

interface Props {
  choices: WizardChoices;
  onChangeAnswers: () => void;
}

export function WizardResults({
  choices,
  onChangeAnswers,
}: Props): ReactElement {
  const { t } = useTranslation(['identify', 'common']);
  const styles = useStyles();
  const hemisphere = useSetting('hemisphere');
  const matches = findTopMatches(useVisibleSpecies(), choices, hemisphere);
  return (
    <>
      <FilterHeader title={t('results.topThree')} />
      <View role="list" style={styles.matches}>
        {matches.map((match, index) => (
          <View key={match.species.id} role="listitem">
            <FadeIn index={index}>
              <MatchTile
                match={match}
                rank={index + 1}
                hasPetsOrKids={choices.petsOrKids}
              />
            </FadeIn>
          </View>
        ))}
      </View>
      <ListRow
        title={t('results.changeAnswers')}
        detail={joinDetails(
          t(`common:windows.${choices.light}`),
          t(`wizard.time.labels.${choices.time}`),
          t(choices.petsOrKids ? 'results.withPets' : 'results.withoutPets'),
        )}
        trailing={<Icon name="pencil-outline" color="accent" />}
        onPress={onChangeAnswers}
        style={styles.answers}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  matches: { gap: GAP },
  answers: {
    padding: 14,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
  },
}));
