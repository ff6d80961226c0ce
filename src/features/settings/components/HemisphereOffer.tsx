import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../../data/settings';
import { isLikelySouthern } from '../../../domain/hemisphere';
import { getSeason } from '../../../domain/season';
import {
  useSetting,
  useToday,
  useWeatherCache,
} from '../../../shared/hooks/useAppState';
import { useServices } from '../../../shared/hooks/useServices';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useUpdateSettings } from '../../../shared/hooks/useWrite';
import { Button } from '../../../shared/ui/Button';
import { Grid } from '../../../shared/ui/Grid';
import { Notice } from '../../../shared/ui/Notice';
import { useChosenCity } from '../../../shared/hooks/useChosenCity';

function useIsOfferVisible(): boolean {
  const { device } = useServices();
  const hemisphere = useSetting('hemisphere');
  const isDismissed = useSetting('isHemisphereOfferDismissed');
  const locationMode = useSetting('locationMode');
  const city = useChosenCity();
  const weatherCache = useWeatherCache();
  return (
    hemisphere === 'north' &&
    !isDismissed &&
    isLikelySouthern(device.getLocale().countryCode, [
      locationMode === 'manual' ? city : null,
      weatherCache,
    ])
  );
}

/** Offers southern seasons to a user who seems to live there. Renders nothing otherwise. */
export function HemisphereOffer(): ReactElement | null {
  const { t } = useTranslation('settings');
  const services = useServices();
  const saveSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();
  const southernSeason = getSeason(useToday(), 'south');
  const isVisible = useIsOfferVisible();

  async function acceptOffer(): Promise<void> {
    if (await saveSettings({ hemisphere: 'south' })) {
      showSnackbar({
        text: t('hemisphereOffer.accepted'),
        undo: () => updateSettings(services, { hemisphere: 'north' }),
      });
    }
  }

  if (!isVisible) {
    return null;
  }
  return (
    <Notice
      icon="earth"
      title={t('hemisphereOffer.title')}
      message={t('hemisphereOffer.message', {
        season: t(`hemisphere.seasons.${southernSeason}`),
      })}
    >
      <Grid gap={8}>
        <Button label={t('hemisphereOffer.accept')} onPress={acceptOffer} />
        <Button
          variant="secondary"
          label={t('hemisphereOffer.dismiss')}
          onPress={() => saveSettings({ isHemisphereOfferDismissed: true })}
        />
      </Grid>
    </Notice>
  );
}
