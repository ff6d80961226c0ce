import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ALL_SPECIES } from '../../../content/species';
import { useSetting } from '../../../shared/hooks/useAppState';
import { useUpdateSettings } from '../../../shared/hooks/useWrite';
import { TOUCH_TARGET } from '../../../shared/theme';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import { ToggleIndicator } from '../../../shared/ui/ToggleRow';
import { Touchable } from '../../../shared/ui/Touchable';
import { useVisibleSpecies } from '../hooks/useVisibleSpecies';

/** A section header with the sensitivity filter's switch and the number of species that it hides. */
export function FilterHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('identify');
  const updateSettings = useUpdateSettings();
  const isOn = useSetting('sensitivityFilter');
  const hiddenCount = ALL_SPECIES.length - useVisibleSpecies().length;
  return (
    <View style={styles.header}>
      <SectionHeader title={title}>
        <Touchable
          role="switch"
          aria-checked={isOn}
          onPress={() => updateSettings({ sensitivityFilter: !isOn })}
          style={styles.toggle}
        >
          <Text variant="caption" color="secondaryText">
            {t('filter.label')}
          </Text>
          <ToggleIndicator isOn={isOn} />
        </Touchable>
      </SectionHeader>
      {isOn && (
        <Text variant="caption" color="secondaryText" style={styles.note}>
          {t('filter.hidden', { count: hiddenCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -6 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
  },
  note: { marginBottom: 6 },
});
