import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WINDOW_DIRECTIONS, type WindowDirection } from '../../../domain/light';
import type { Hemisphere } from '../../../domain/season';
import { TIME_BANDS, type TimeBand } from '../../../domain/wizardAnswers';
import { useSetting } from '../../../shared/hooks/useAppState';
import type { IconName } from '../../../shared/ui/Icon';
import { type AnswerProps, WizardQuestion } from './WizardQuestion';

type Exposure = 'sunny' | 'shaded' | 'east' | 'west' | 'dim';

const EXPOSURE_ICONS: Record<Exposure, IconName> = {
  sunny: 'white-balance-sunny',
  shaded: 'weather-cloudy',
  east: 'weather-sunset-up',
  west: 'weather-sunset-down',
  dim: 'floor-lamp-outline',
};

const TIME_ICONS: Record<TimeBand, IconName> = {
  under5: 'circle-slice-1',
  from5To15: 'circle-slice-3',
  over15: 'circle-slice-6',
};

/** The window that faces the equator is the sunny one. */
function getExposure(
  direction: WindowDirection,
  hemisphere: Hemisphere,
): Exposure {
  if (direction === 'north' || direction === 'south') {
    return direction === hemisphere ? 'shaded' : 'sunny';
  }
  return direction;
}

export function LightStep(props: AnswerProps<WindowDirection>): ReactElement {
  const { t } = useTranslation(['identify', 'common']);
  const hemisphere = useSetting('hemisphere');
  return (
    <WizardQuestion
      {...props}
      illustration="light"
      color="fertilise"
      question={t('wizard.light.question')}
      hint={t('wizard.light.hint')}
      options={WINDOW_DIRECTIONS.map(direction => {
        const exposure = getExposure(direction, hemisphere);
        return {
          value: direction,
          icon: EXPOSURE_ICONS[exposure],
          label: t(`common:windows.${direction}`),
          detail: t(`wizard.light.${exposure}`),
        };
      })}
    />
  );
}

export function TimeStep(props: AnswerProps<TimeBand>): ReactElement {
  const { t } = useTranslation('identify');
  return (
    <WizardQuestion
      {...props}
      illustration="time"
      color="water"
      question={t('wizard.time.question')}
      hint={t('wizard.time.hint')}
      options={TIME_BANDS.map(band => ({
        value: band,
        icon: TIME_ICONS[band],
        label: t(`wizard.time.labels.${band}`),
        detail: t(`wizard.time.details.${band}`),
      }))}
    />
  );
}

export function PetsStep(props: AnswerProps<boolean>): ReactElement {
  const { t } = useTranslation('identify');
  return (
    <WizardQuestion
      {...props}
      illustration="pets"
      color="accent"
      question={t('wizard.pets.question')}
      hint={t('wizard.pets.hint')}
      options={[
        {
          value: true,
          icon: 'paw',
          label: t('wizard.pets.yes'),
          detail: t('wizard.pets.yesDetail'),
        },
        {
          value: false,
          icon: 'home-outline',
          label: t('wizard.pets.no'),
          detail: t('wizard.pets.noDetail'),
        },
      ]}
    />
  );
}
