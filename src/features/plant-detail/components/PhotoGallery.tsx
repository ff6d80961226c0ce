import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { DiaryEntry } from '../../../domain/plant';
import type { PlantSpeciesId } from '../../../domain/species';
import { joinDetails } from '../../../i18n/formatters';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useBottomInset } from '../../../shared/hooks/useLayout';
import { createStyles, GUTTER } from '../../../shared/theme';
import { IconButton } from '../../../shared/ui/IconButton';
import { Column, Row } from '../../../shared/ui/Layout';
import { PlantImage } from '../../../shared/ui/PlantImage';
import { Text } from '../../../shared/ui/Text';

interface Props {
  speciesId: PlantSpeciesId;
  entries: DiaryEntry[];
  initialIndex: number;
}

/** Swipe or use the buttons to page; pinch or double tap to zoom. */
export function PhotoGallery({
  speciesId,
  entries,
  initialIndex,
}: Props): ReactElement {
  const { t } = useTranslation('plant');
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + GUTTER;
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [index, setIndex] = useState(initialIndex);
  const galleryRef = useRef<GalleryRefType>(null);
  const entry = entries[index];

  const renderPhoto = useCallback(
    ({ photoUri }: DiaryEntry) => (
      <PlantImage
        plant={{ speciesId, photoUri }}
        resizeMode="contain"
        style={{ width, height }}
      />
    ),
    [height, speciesId, width],
  );

  return (
    <View style={[styles.viewer, { paddingBottom }]}>
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={styles.gallery}
      >
        {height > 0 && (
          <Gallery
            ref={galleryRef}
            data={entries}
            keyExtractor={each => each.id}
            renderItem={renderPhoto}
            initialIndex={initialIndex}
            windowSize={3}
            onIndexChange={setIndex}
          />
        )}
      </View>
      <Row style={styles.controls}>
        <IconButton
          icon="chevron-left"
          fill="raised"
          accessibilityLabel={t('photos.previous')}
          isDisabled={index === 0}
          onPress={() => galleryRef.current?.setIndex(index - 1)}
        />
        <Column gap={0} isFlexible aria-live="polite">
          <Text variant="subtitle" color="onFill" isCentered>
            {entry &&
              joinDetails(
                formatDate(entry.on),
                entry.heightCm !== null &&
                  t('growth.height', { heightCm: entry.heightCm }),
              )}
          </Text>
          <Text variant="caption" color="onFill" isCentered>
            {t('photos.position', { number: index + 1, total: entries.length })}
          </Text>
        </Column>
        <IconButton
          icon="chevron-right"
          fill="raised"
          accessibilityLabel={t('photos.next')}
          isDisabled={index === entries.length - 1}
          onPress={() => galleryRef.current?.setIndex(index + 1)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, gap: GUTTER, backgroundColor: colors.viewer },
  gallery: { flex: 1, overflow: 'hidden' },
  controls: { paddingHorizontal: GUTTER },
}));
