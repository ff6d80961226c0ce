import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_LIT_DISTANCE_M } from '../../../../domain/heat';
import {
  WINDOW_DIRECTIONS,
  type WindowDirection,
} from '../../../../domain/light';
import { Field } from '../../../../shared/forms/Field';
import { TextField } from '../../../../shared/forms/TextField';
import { TOUCH_TARGET, useTheme } from '../../../../shared/theme';
import { Card } from '../../../../shared/ui/Card';
import { ChipGroup } from '../../../../shared/ui/Chip';
import type { DistanceField } from '../../hooks/useDistanceField';

/** The slider counts whole steps, because an accessibility value must be an integer. */
const STEPS_PER_METRE = 10;
const MAX_STEP = MAX_LIT_DISTANCE_M * STEPS_PER_METRE;

interface SliderProps {
  distanceM: number;
  onChange: (distanceM: number) => void;
}

function DistanceSlider({ distanceM, onChange }: SliderProps): ReactElement {
  const { t } = useTranslation('care');
  const { colors } = useTheme();
  const step = Math.min(MAX_STEP, Math.round(distanceM * STEPS_PER_METRE));
  const valueText = t('sunlight.metres', { distance: step / STEPS_PER_METRE });
  // The native slider does not map `aria-*` props, as `View` does.
  return (
    <Slider
      accessibilityLabel={t('sunlight.slider')}
      accessibilityValue={{ text: valueText }}
      aria-label={t('sunlight.slider')}
      aria-valuemin={0}
      aria-valuemax={MAX_STEP}
      aria-valuenow={step}
      aria-valuetext={valueText}
      maximumValue={MAX_STEP}
      step={1}
      value={step}
      onValueChange={newStep => onChange(newStep / STEPS_PER_METRE)}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

interface Props {
  direction: WindowDirection;
  onChangeDirection: (direction: WindowDirection) => void;
  distanceField: DistanceField;
}

export function PlacementCard({
  direction,
  onChangeDirection,
  distanceField: { text, setText, distanceM, error },
}: Props): ReactElement {
  const { t } = useTranslation('care');
  return (
    <Card>
      <TextField
        label={t('sunlight.distance')}
        leading={
          <DistanceSlider
            distanceM={distanceM ?? 0}
            onChange={value => setText(String(value))}
          />
        }
        suffix={t('units.metre')}
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        error={error}
      />
      <Field label={t('sunlight.direction')}>
        <ChipGroup
          accessibilityLabel={t('sunlight.direction')}
          options={WINDOW_DIRECTIONS.map(value => ({
            value,
            label: t(`sunlight.directions.${value}`),
          }))}
          value={direction}
          onChange={onChangeDirection}
        />
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 2, height: TOUCH_TARGET, marginLeft: 10 },
});
