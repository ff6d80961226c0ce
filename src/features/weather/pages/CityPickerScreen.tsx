import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { City } from '../../../content/cities';
import type { Language } from '../../../domain/language';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { useContentStyle } from '../../../shared/hooks/useLayout';
import { Button } from '../../../shared/ui/Button';
import { Screen } from '../../../shared/ui/Screen';
import { SearchField } from '../../../shared/ui/SearchField';
import { EmptyState } from '../../../shared/ui/states';
import { searchCities } from '../citySearch';
import { DeviceLocationTile } from '../components/DeviceLocationTile';
import { LocationTile } from '../components/LocationTile';
import { useLocationChoice } from '../hooks/useLocationChoice';

/** The matches of `query`; without a query, the selected city is first. */
function useCityList(query: string, selectedCity: City | null): City[] {
  const language = useLanguage();
  const [initialCity] = useState(selectedCity);
  return useMemo(() => {
    const cities = searchCities(query, language);
    return query === '' && initialCity
      ? [initialCity, ...cities.filter(city => city !== initialCity)]
      : cities;
  }, [initialCity, language, query]);
}

/** Undefined for a city that is its own region, such as Beijing. */
function getRegionDetail(
  { name, region }: City,
  language: Language,
): string | undefined {
  return region[language] === name[language] ? undefined : region[language];
}

export function CityPickerScreen(): ReactElement {
  const { t } = useTranslation('weather');
  const language = useLanguage();
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const { isDeviceSelected, selectedCity, chooseCity, chooseDevice } =
    useLocationChoice();
  const cities = useCityList(query, selectedCity);
  return (
    <Screen
      title={t('cityPicker.title')}
      accessory={
        <SearchField
          label={t('cityPicker.search')}
          value={query}
          onChange={setQuery}
          fill="raised"
        />
      }
    >
      <KeyboardAvoidingView behavior="padding" style={styles.list}>
        <FlatList
          data={cities}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={12}
          windowSize={7}
          contentContainerStyle={[contentStyle, styles.content]}
          renderItem={({ item: city }) => (
            <LocationTile
              title={city.name[language]}
              detail={getRegionDetail(city, language)}
              isSelected={city === selectedCity}
              onPress={() => chooseCity(city)}
            />
          )}
          ListHeaderComponent={
            query === '' ? (
              <DeviceLocationTile
                isSelected={isDeviceSelected}
                onChoose={chooseDevice}
              />
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              illustration="search"
              title={t('cityPicker.emptyTitle')}
              message={t('cityPicker.emptyMessage')}
              isCompact
            >
              <Button
                label={t('cityPicker.showAll')}
                variant="surface"
                onPress={() => setQuery('')}
              />
            </EmptyState>
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { gap: 8 } });
