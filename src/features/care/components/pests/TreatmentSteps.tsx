import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PestGuide } from '../../../../content/pests';
import { useLanguage } from '../../../../shared/hooks/useAppState';
import { useServices } from '../../../../shared/hooks/useServices';
import {
  createStyles,
  GAP,
  RADII,
  TOUCH_TARGET,
} from '../../../../shared/theme';
import { Card } from '../../../../shared/ui/Card';
import { ProgressBar } from '../../../../shared/ui/ProgressBar';
import { SectionHeader } from '../../../../shared/ui/SectionHeader';
import { Text } from '../../../../shared/ui/Text';
import { Tick } from '../../../../shared/ui/Tick';
import { Touchable } from '../../../../shared/ui/Touchable';

interface Props {
  steps: PestGuide['steps'];
  doneIndices: readonly number[];
  onChange: (doneIndices: readonly number[]) => void;
}

export function TreatmentSteps({
  steps,
  doneIndices,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('care');
  const { device } = useServices();
  const language = useLanguage();
  const styles = useStyles();

  function toggleStep(index: number): void {
    device.triggerHapticTick();
    onChange(
      doneIndices.includes(index)
        ? doneIndices.filter(doneIndex => doneIndex !== index)
        : [...doneIndices, index],
    );
  }

  return (
    <Card>
      <SectionHeader title={t('pests.steps')}>
        <Text variant="caption" color="secondaryText">
          {t('routine.progress', {
            done: doneIndices.length,
            total: steps.length,
          })}
        </Text>
      </SectionHeader>
      <ProgressBar
        accessibilityLabel={t('pests.steps')}
        fraction={doneIndices.length / steps.length}
      />
      {steps.map((step, index) => {
        const isDone = doneIndices.includes(index);
        return (
          <Touchable
            key={step.en}
            role="checkbox"
            aria-checked={isDone}
            onPress={() => toggleStep(index)}
            style={styles.step}
          >
            <Text
              variant="title"
              color="accent"
              isCentered
              style={styles.number}
            >
              {index + 1}
            </Text>
            <Text color={isDone ? 'secondaryText' : 'text'} style={styles.text}>
              {step[language]}
            </Text>
            <Tick isChecked={isDone} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TOUCH_TARGET,
    padding: GAP,
    borderRadius: RADII.control,
    backgroundColor: colors.raised,
  },
  number: { minWidth: 14 },
  text: { flex: 1 },
}));
