import { type ReactElement, useState } from 'react';
import {
  Image,
  type ImageStyle,
  type StyleProp,
  StyleSheet,
} from 'react-native';
import { getSpeciesProfile } from '../../content/species';
import { getPhotoUri } from '../../data/photoStorage';
import type { Plant } from '../../domain/plant';
import { useServices } from '../hooks/useServices';

interface Props {
  plant: Pick<Plant, 'speciesId' | 'photoUri'>;
  /** Defaults to filling the parent. */
  style?: StyleProp<ImageStyle>;
  resizeMode?: 'cover' | 'contain';
}

/** The photo, cropped at its centre; the species picture when there is none or its file is missing. */
export function PlantImage({
  plant: { speciesId, photoUri },
  style = styles.fill,
  resizeMode = 'cover',
}: Props): ReactElement {
  const services = useServices();
  const [missingPhoto, setMissingPhoto] = useState<string | null>(null);
  const source =
    photoUri === null || photoUri === missingPhoto
      ? getSpeciesProfile(speciesId).image
      : { uri: getPhotoUri(services, { kind: 'stored', fileName: photoUri }) };
  return (
    <Image
      aria-hidden
      source={source}
      resizeMode={resizeMode}
      onError={() => setMissingPhoto(photoUri)}
      style={style}
    />
  );
}

export function PlantThumbnail({ plant }: Pick<Props, 'plant'>): ReactElement {
  return <PlantImage plant={plant} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  thumbnail: { width: 46, height: 46, borderRadius: 14 },
});
