import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, useWindowDimensions } from 'react-native';
import { SPECIES_IDS } from '../../../../domain/species';
import { foldText } from '../../../../domain/text';
import { useActivePlants } from '../../../../shared/hooks/useAppState';
import { useFormatters } from '../../../../shared/hooks/useFormatters';
import { usePlantSearch } from '../../../../shared/hooks/usePlantSearch';
import { ModalFrame } from '../../../../shared/ui/ModalFrame';
import { SearchField } from '../../../../shared/ui/SearchField';
import { EmptyState } from '../../../../shared/ui/states';
import { Text } from '../../../../shared/ui/Text';
import { Tick } from '../../../../shared/ui/Tick';
import type { Subject, SubjectSelection } from '../../hooks/useSubject';
import { SubjectRow } from './SubjectRow';

/** A smaller garden is quicker to scan than to search. */
const MIN_SEARCHABLE_PLANT_COUNT = 9;

const SPECIES_SUBJECTS: Subject[] = [...SPECIES_IDS, 'other' as const].map(
  speciesId => ({ speciesId, plant: null }),
);

function getSubjectKey({ plant, speciesId }: Subject): string {
  return plant?.id ?? speciesId;
}

interface Props {
  subject: Subject | null;
  includesSpecies: boolean;
  onSelect: (selection: SubjectSelection) => void;
  onClose: () => void;
}

/** Holds the query inside the modal: a value from outside reaches the input a render late, which breaks pinyin input. */
function SubjectList({
  subject,
  includesSpecies,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('care');
  const { getSpeciesName } = useFormatters();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const plants = useActivePlants();
  const matchingPlants = usePlantSearch(plants, query);
  const matchingSpecies = SPECIES_SUBJECTS.filter(({ speciesId }) =>
    foldText(getSpeciesName({ speciesId, speciesName: '' })).includes(
      foldText(query),
    ),
  );
  const isSearchable = plants.length >= MIN_SEARCHABLE_PLANT_COUNT;
  const selectedKey = subject && getSubjectKey(subject);
  const sections = [
    {
      key: 'plants',
      title: t('subject.myPlants'),
      data: matchingPlants.map((plant): Subject => ({
        speciesId: plant.speciesId,
        plant,
      })),
    },
    {
      key: 'species',
      title: t('subject.species'),
      data: includesSpecies ? matchingSpecies : [],
    },
  ].filter(section => section.data.length > 0);

  return (
    <>
      {isSearchable && (
        <SearchField
          label={t('subject.search')}
          fill="raised"
          value={query}
          onChange={setQuery}
        />
      )}
      <SectionList
        role="radiogroup"
        aria-label={t('subject.choose')}
        sections={sections}
        keyExtractor={getSubjectKey}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        windowSize={5}
        // A full-height list keeps the search field still while the matches change.
        style={isSearchable && { height }}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            message={t('subject.noMatch')}
            isCompact
          />
        }
        renderSectionHeader={({ section }) => (
          <Text variant="captionBold" color="secondaryText" style={styles.row}>
            {section.title}
          </Text>
        )}
        renderItem={({ item }) => (
          <SubjectRow
            subject={item}
            role="radio"
            aria-checked={getSubjectKey(item) === selectedKey}
            trailing={<Tick isChecked={getSubjectKey(item) === selectedKey} />}
            style={styles.row}
            onPress={() => {
              onSelect({ plantId: item.plant?.id, speciesId: item.speciesId });
              onClose();
            }}
          />
        )}
      />
    </>
  );
}

export function SubjectModal(props: Props): ReactElement {
  const { t } = useTranslation('care');
  return (
    <ModalFrame
      title={t('subject.choose')}
      isScrollable={false}
      onClose={props.onClose}
    >
      <SubjectList {...props} />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
