import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getRepotVerdict,
  isInPotOverTwelveMonths,
  type RepotAnswers,
} from '../../../domain/repotting';
import {
  usePlant,
  useSeason,
  useToday,
} from '../../../shared/hooks/useAppState';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { GlossaryLinks } from '../../../shared/ui/GlossaryTerm';
import { Notice } from '../../../shared/ui/Notice';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { NextPotNotice } from '../components/repot/NextPotNotice';
import { RepotQuestions } from '../components/repot/RepotQuestions';
import { RepotVerdictCard } from '../components/repot/RepotVerdictCard';
import { PlantPicker } from '../components/subject/SubjectPicker';

export function RepotAdvisorScreen({
  route,
}: ScreenProps<'RepotAdvisor'>): ReactElement {
  const { t } = useTranslation('care');
  const today = useToday();
  const season = useSeason();
  const [plantId, setPlantId] = useState(route.params?.plantId);
  const [userAnswers, setUserAnswers] = useState<RepotAnswers>({});
  const plant = usePlant(plantId);
  const answers: RepotAnswers = {
    overTwelveMonths: plant ? isInPotOverTwelveMonths(plant, today) : undefined,
    ...userAnswers,
  };
  const isAdvised = getRepotVerdict(answers) !== 'notYet';

  function selectPlant(newPlantId: string | undefined): void {
    // Answers given before any plant was chosen are about the plant that is chosen now.
    if (plant !== null && plant.id !== newPlantId) {
      setUserAnswers({});
    }
    setPlantId(newPlantId);
  }

  return (
    <ScrollScreen title={t('repot.title')}>
      <PlantPicker
        plant={plant}
        hint={t('repot.pickerHint')}
        onSelect={selectPlant}
      />
      <RepotVerdictCard answers={answers} />
      <RepotQuestions
        plant={plant}
        answers={answers}
        onAnswer={(sign, answer) =>
          setUserAnswers({ ...userAnswers, [sign]: answer })
        }
      />
      <NextPotNotice
        plant={plant}
        isAdvised={isAdvised}
        onSaved={() => setUserAnswers({})}
      />
      {isAdvised && season === 'winter' && (
        <Notice icon="snowflake" color="water" message={t('repot.winter')} />
      )}
      <GlossaryLinks
        termIds={['root-bound', 'drainage-hole', 'potting-mix']}
        fill="surface"
      />
    </ScrollScreen>
  );
}
