import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PEST_GUIDES_BY_ID } from '../../../content/pests';
import { joinDetails } from '../../../i18n/formatters';
import { useLanguage } from '../../../shared/hooks/useAppState';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { GlossaryLinks } from '../../../shared/ui/GlossaryTerm';
import { Notice } from '../../../shared/ui/Notice';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { Text } from '../../../shared/ui/Text';
import { GUIDE_TERM_IDS } from '../components/pests/guideTermIds';
import { PestCard } from '../components/pests/PestCard';
import { SafetyNotesCard } from '../components/pests/SafetyNotesCard';
import { SaveTreatmentCard } from '../components/pests/SaveTreatmentCard';
import { TreatmentSteps } from '../components/pests/TreatmentSteps';

export function PestGuideScreen({
  route,
}: ScreenProps<'PestGuide'>): ReactElement {
  const { t } = useTranslation('care');
  const language = useLanguage();
  const [doneIndices, setDoneIndices] = useState<readonly number[]>([]);
  const guide = PEST_GUIDES_BY_ID[route.params.guideId];
  const cause = guide.cause[language];
  const note = joinDetails(
    cause,
    doneIndices.length > 0 &&
      t('pests.record.note', {
        done: doneIndices.length,
        total: guide.steps.length,
      }),
  );
  return (
    <ScrollScreen title={cause}>
      <PestCard guide={guide} aspectRatio={1.6}>
        <Text variant="title">{guide.symptom[language]}</Text>
        <Text variant="label" color="accent">
          {t('pests.likelyCause', { cause })}
        </Text>
        <Text color="secondaryText">{guide.explanation[language]}</Text>
      </PestCard>
      <SafetyNotesCard notes={guide.safetyNotes} />
      <TreatmentSteps
        steps={guide.steps}
        doneIndices={doneIndices}
        onChange={setDoneIndices}
      />
      <GlossaryLinks termIds={GUIDE_TERM_IDS[guide.id]} fill="surface" />
      <Notice
        icon="trash-can-outline"
        color="danger"
        title={t('pests.discard')}
        message={guide.discardWhen[language]}
      />
      <SaveTreatmentCard initialPlantId={route.params.plantId} note={note} />
    </ScrollScreen>
  );
}
