import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSetting } from '../../../shared/hooks/useAppState';
import { RADII } from '../../../shared/theme';
import { Chip } from '../../../shared/ui/Chip';
import { IconButton } from '../../../shared/ui/IconButton';
import { Column, Row } from '../../../shared/ui/Layout';
import { SearchField } from '../../../shared/ui/SearchField';
import { Text } from '../../../shared/ui/Text';
import type { GardenFilter } from '../hooks/useGardenFilter';
import { ViewOptionsModal } from './ViewOptionsModal';

/** From this many plants on, search and the grid are offered. */
const LARGE_GARDEN_PLANT_COUNT = 6;

function LocationChips({ filter }: { filter: GardenFilter }): ReactElement {
  const { t } = useTranslation('garden');
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('locations.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipViewport}
      contentContainerStyle={styles.chips}
    >
      {[null, ...filter.locations].map(name => (
        <Chip
          key={name ?? ''}
          label={name ?? t('locations.all')}
          fill="surface"
          isSelected={name === filter.selectedLocation}
          onPress={() => filter.selectLocation(name)}
        />
      ))}
    </ScrollView>
  );
}

interface Props {
  filter: GardenFilter;
  plantCount: number;
}

export function GardenToolbar({ filter, plantCount }: Props): ReactElement {
  const { t } = useTranslation('garden');
  const sort = useSetting('gardenSort');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isLargeGarden = plantCount >= LARGE_GARDEN_PLANT_COUNT;
  const isSearching = filter.query !== null;
  return (
    <Column gap={0} style={isSearching && styles.searching}>
      <Row gap={0}>
        <Column isFlexible>
          {filter.locations.length > 1 ? (
            <LocationChips filter={filter} />
          ) : (
            <Text variant="label" color="secondaryText">
              {t('plantCount', { count: plantCount })}
            </Text>
          )}
        </Column>
        {(isLargeGarden || isSearching) && (
          <IconButton
            icon={isSearching ? 'magnify-close' : 'magnify'}
            accessibilityLabel={t(isSearching ? 'search.close' : 'search.open')}
            onPress={() => filter.setQuery(isSearching ? null : '')}
          />
        )}
        <IconButton
          icon={
            sort === 'due'
              ? 'sort-clock-ascending-outline'
              : 'sort-alphabetical-ascending'
          }
          accessibilityLabel={t('view.title')}
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      {filter.query !== null && (
        <SearchField
          autoFocus
          label={t('search.label')}
          value={filter.query}
          onChange={filter.setQuery}
        />
      )}
      {isMenuOpen && (
        <ViewOptionsModal
          isGridOffered={isLargeGarden}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chipViewport: {
    borderTopRightRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  chips: { gap: 8 },
  searching: { paddingBottom: 8 },
});
