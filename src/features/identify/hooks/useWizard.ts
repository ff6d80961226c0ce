import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { WizardChoices } from '../../../domain/wizardScore';
import { useAndroidBack } from '../../../shared/hooks/useAndroidBack';
import { useSetting } from '../../../shared/hooks/useAppState';
import { useServices } from '../../../shared/hooks/useServices';
import { useUpdateSettings } from '../../../shared/hooks/useWrite';
import { useAppNavigation } from '../../../shared/navigation/routes';

export const STEP_COUNT = 3;

/** Shows the chosen answer, and keeps a double tap from answering the next question too. */
const ADVANCE_DELAY_MS = 300;

export type WizardDraft = Partial<WizardChoices>;

interface Wizard {
  /** `STEP_COUNT` selects the results. */
  stepIndex: number;
  draft: WizardDraft;
  /** Null until every question has an answer. */
  choices: WizardChoices | null;
  answerQuestion: (answer: WizardDraft) => void;
  goToStep: (stepIndex: number) => void;
  goBack: () => void;
}

function toChoices({
  light,
  time,
  petsOrKids,
}: WizardDraft): WizardChoices | null {
  return light && time && petsOrKids !== undefined
    ? { light, time, petsOrKids }
    : null;
}

/** Starts from the saved answers, and saves them whenever they are complete. */
export function useWizard(): Wizard {
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const savedAnswer = useSetting('wizardAnswer');
  const [draft, setDraft] = useState<WizardDraft>(savedAnswer ?? {});
  const [stepIndex, setStepIndex] = useState(0);
  const [isAdvancing, setIsAdvancing] = useState(false);

  function answerQuestion(answer: WizardDraft): void {
    const nextDraft = { ...draft, ...answer };
    const choices = toChoices(nextDraft);
    setDraft(nextDraft);
    setIsAdvancing(true);
    if (choices) {
      updateSettings({ wizardAnswer: { ...choices, savedAt: clock.now() } });
    }
  }

  function goToStep(index: number): void {
    setIsAdvancing(false);
    setStepIndex(index);
  }

  function goBack(): void {
    if (stepIndex === 0) {
      navigation.goBack();
    } else {
      goToStep(stepIndex - 1);
    }
  }

  useEffect(() => {
    if (!isAdvancing) {
      return;
    }
    const timer = setTimeout(() => goToStep(stepIndex + 1), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAdvancing, stepIndex]);

  useAndroidBack(goBack, useIsFocused() && stepIndex > 0);
  // The iOS swipe would close the wizard instead of going back one step.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: stepIndex === 0 }),
    [navigation, stepIndex],
  );

  const choices = toChoices(draft);
  return { stepIndex, draft, choices, answerQuestion, goToStep, goBack };
}
