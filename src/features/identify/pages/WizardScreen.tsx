import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/Button';
import { Screen, ScrollContent } from '../../../shared/ui/Screen';
import { WizardProgress } from '../components/WizardProgress';
import { WizardResults } from '../components/WizardResults';
import { LightStep, PetsStep, TimeStep } from '../components/WizardSteps';
import { STEP_COUNT, useWizard } from '../hooks/useWizard';

export function WizardScreen(): ReactElement {
  const { t } = useTranslation('identify');
  const { stepIndex, draft, choices, answerQuestion, goToStep, goBack } =
    useWizard();
  const isFinished = stepIndex === STEP_COUNT;
  return (
    <Screen
      title={t(isFinished ? 'results.title' : 'wizard.title')}
      onBack={goBack}
      accessory={!isFinished && <WizardProgress stepIndex={stepIndex} />}
    >
      <ScrollContent key={stepIndex}>
        {stepIndex === 0 && (
          <LightStep
            value={draft.light}
            onAnswer={light => answerQuestion({ light })}
          />
        )}
        {stepIndex === 1 && (
          <TimeStep
            value={draft.time}
            onAnswer={time => answerQuestion({ time })}
          />
        )}
        {stepIndex === 2 && (
          <PetsStep
            value={draft.petsOrKids}
            onAnswer={petsOrKids => answerQuestion({ petsOrKids })}
          />
        )}
        {choices && stepIndex < STEP_COUNT - 1 && (
          <Button
            label={t('wizard.skipToResults')}
            onPress={() => goToStep(STEP_COUNT)}
          />
        )}
        {choices && isFinished && (
          <WizardResults
            choices={choices}
            onChangeAnswers={() => goToStep(0)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
