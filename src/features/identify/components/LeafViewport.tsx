import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { LEAVES } from '../../../content/leaves';
import type { Species } from '../../../content/species';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { createStyles, RADII } from '../../../shared/theme';
import type { Magnifier } from '../hooks/useMagnifier';
import { MAX_ZOOM, MIN_ZOOM } from '../magnifierGeometry';
import { Hotspot } from './Hotspot';

interface Props {
  species: Species;
  magnifier: Magnifier;
}

export function LeafViewport({ species, magnifier }: Props): ReactElement {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const styles = useStyles();
  const { image, hotspots } = LEAVES[species.id];
  const { zoom, leafSize, viewportHeight } = magnifier;
  return (
    <View
      style={[
        styles.viewport,
        { width: leafSize.width, height: viewportHeight },
      ]}
    >
      <ResumableZoom
        ref={magnifier.zoomRef}
        minScale={MIN_ZOOM}
        maxScale={MAX_ZOOM}
        scaleMode="clamp"
        extendGestures
        onUpdate={magnifier.handleTransform}
      >
        <View style={leafSize}>
          <Image
            accessible
            aria-label={t('magnifier.image', { name: species.name[language] })}
            source={image}
            // Android otherwise decodes at the view's size, which blurs the zoomed leaf.
            resizeMethod="none"
            style={leafSize}
          />
          {hotspots.map((position, index) => (
            <Hotspot
              key={index}
              index={index}
              position={position}
              zoom={zoom}
              accessibilityLabel={t('magnifier.hotspot', {
                number: index + 1,
                title: species.leafTips[index]?.title[language],
              })}
              isOpen={index === magnifier.openTipIndex}
              onPress={() => magnifier.openTip(index)}
            />
          ))}
        </View>
      </ResumableZoom>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: {
    alignSelf: 'center',
    borderRadius: RADII.bar,
    backgroundColor: colors.viewer,
    outlineWidth: 1,
    outlineColor: colors.raised,
    outlineStyle: 'solid',
    overflow: 'hidden',
  },
}));
