import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { convertTemperature } from '../../../../domain/temperature';
import type { WaterRange } from '../../../../domain/waterTemperature';
import { useSetting } from '../../../../shared/hooks/useAppState';
import { useFormatters } from '../../../../shared/hooks/useFormatters';
import { Text } from '../../../../shared/ui/Text';
import { DrawingCard } from '../drawing/DrawingCard';
import { Thermometer } from './Thermometer';
import { WateringScene } from './WateringScene';

const DRAWING_HEIGHT = 222;

/** Keeps the range, which is already large, on one line. */
const RANGE_MAX_FONT_SCALE = 1.4;

interface Props {
  range: WaterRange;
  /** True when `range` is general advice instead of species data. */
  isGeneral: boolean;
  airTempC: number | null;
}

export function WaterRangeCard({
  range,
  isGeneral,
  airTempC,
}: Props): ReactElement {
  const { t } = useTranslation('care');
  const { formatTemperature } = useFormatters();
  const unit = useSetting('unit');
  const minTemperature = Math.round(
    convertTemperature(range.waterTempMinC, unit),
  );
  return (
    <DrawingCard
      height={DRAWING_HEIGHT}
      drawing={
        <>
          <WateringScene height={DRAWING_HEIGHT} />
          <Thermometer range={range} airTempC={airTempC} />
        </>
      }
    >
      <Text
        variant="display"
        maxFontSizeMultiplier={RANGE_MAX_FONT_SCALE}
        color="accent"
        isCentered
      >{`${minTemperature}–${formatTemperature(range.waterTempMaxC)}`}</Text>
      <Text color="secondaryText" isCentered>
        {t(isGeneral ? 'water.generalRange' : 'water.touchTest')}
      </Text>
    </DrawingCard>
  );
}
