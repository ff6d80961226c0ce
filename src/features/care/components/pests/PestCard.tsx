import type { ComponentProps } from 'react';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { PestGuide } from '../../../../content/pests';
import { PictureCard } from '../../../../shared/ui/PictureCard';

interface Props extends Pick<
  ComponentProps<typeof PictureCard>,
  'aspectRatio' | 'onPress' | 'children'
> {
  guide: PestGuide;
}

/** A card with the picture of the guide's symptom. */
export function PestCard({ guide, ...cardProps }: Props): ReactElement {
  return (
    <PictureCard
      {...cardProps}
      style={cardProps.onPress && styles.cell}
      picture={<Image aria-hidden source={guide.image} style={styles.image} />}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  image: { width: '100%', height: '100%' },
});
