import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { PictureCard } from '../../../../shared/ui/PictureCard';

/** The width of a card's drawing, in SVG units. */
export const DRAWING_WIDTH = 340;

interface Props {
  /** In SVG units. The caption covers up to the last 26. */
  height: number;
  /** SVG elements. They are decorative: the caption states the same answer. */
  drawing: ReactNode;
  children: ReactNode;
}

export function DrawingCard({
  height,
  drawing,
  children,
}: Props): ReactElement {
  return (
    <PictureCard
      aspectRatio={DRAWING_WIDTH / height}
      picture={
        <View aria-hidden style={styles.picture}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${DRAWING_WIDTH} ${height}`}
            preserveAspectRatio="xMidYMid slice"
          >
            {drawing}
          </Svg>
        </View>
      }
    >
      {children}
    </PictureCard>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1 } });
