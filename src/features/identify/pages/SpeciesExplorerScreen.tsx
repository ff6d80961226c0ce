import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleContext } from '../../../shared/hooks/useAppState';
import { Grid } from '../../../shared/ui/Grid';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { WeatherAttribution } from '../../weather';
import { FilterHeader } from '../components/FilterHeader';
import { SpeciesTile } from '../components/SpeciesTile';
import { ToolShortcuts } from '../components/ToolShortcuts';
import { useVisibleSpecies } from '../hooks/useVisibleSpecies';

export function SpeciesExplorerScreen(): ReactElement {
  const { t } = useTranslation(['identify', 'common']);
  const { weather } = useScheduleContext();
  const speciesList = useVisibleSpecies();
  return (
    <ScrollScreen title={t('common:tabs.IdentifyTab')} isTabRoot>
      <ToolShortcuts />
      <FilterHeader
        title={t('explorer.count', { count: speciesList.length })}
      />
      <Grid>
        {speciesList.map((species, index) => (
          <SpeciesTile key={species.id} species={species} index={index} />
        ))}
      </Grid>
      {weather && <WeatherAttribution />}
    </ScrollScreen>
  );
}
