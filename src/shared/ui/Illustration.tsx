import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import airing from '../../../assets/images/empty/airing.webp';
import archive from '../../../assets/images/empty/archive.webp';
import calendar from '../../../assets/images/empty/calendar.webp';
import diary from '../../../assets/images/empty/diary.webp';
import done from '../../../assets/images/empty/done.webp';
import error from '../../../assets/images/empty/error.webp';
import garden from '../../../assets/images/empty/garden.webp';
import light from '../../../assets/images/empty/light.webp';
import location from '../../../assets/images/empty/location.webp';
import pets from '../../../assets/images/empty/pets.webp';
import search from '../../../assets/images/empty/search.webp';
import time from '../../../assets/images/empty/time.webp';
import weather from '../../../assets/images/empty/weather.webp';

const IMAGES = {
  airing,
  archive,
  calendar,
  diary,
  done,
  error,
  garden,
  light,
  location,
  pets,
  search,
  time,
  weather,
};

export type IllustrationName = keyof typeof IMAGES;

interface Props {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = 220 }: Props): ReactElement {
  return (
    <Image
      aria-hidden
      source={IMAGES[name]}
      resizeMode="contain"
      style={[styles.image, { width, height: (width * 3) / 4 }]}
    />
  );
}

const styles = StyleSheet.create({ image: { alignSelf: 'center' } });
