import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { DiaryEntry, Plant } from '../../../domain/plant';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { RADII } from '../../../shared/theme';
import { PlantImage } from '../../../shared/ui/PlantImage';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

const TILE_PADDING = 4;

/** The style of a row of two tiles. */
export const PHOTO_ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  marginHorizontal: -TILE_PADDING,
};

interface Props {
  plant: Plant;
  entry: DiaryEntry;
  label?: string;
}

/** Half a row wide. Opens the photo in the viewer. */
export function PhotoTile({ plant, entry, label }: Props): ReactElement {
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { id: plantId, speciesId } = plant;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('PhotoViewer', { plantId, entryId: entry.id })
      }
      style={styles.tile}
    >
      <View style={styles.photo}>
        <PlantImage plant={{ speciesId, photoUri: entry.photoUri }} />
      </View>
      <View>
        {label && (
          <Text variant="captionBold" isCentered>
            {label}
          </Text>
        )}
        <Text variant="caption" color="secondaryText" isCentered>
          {formatDate(entry.on)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '50%', gap: 4, paddingHorizontal: TILE_PADDING },
  photo: { aspectRatio: 1, borderRadius: RADII.control, overflow: 'hidden' },
});
