import { type RefObject, useCallback, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { LeafPicture } from '../../../content/leaves';
import { GUTTER } from '../../../shared/theme';
import {
  calculateLayout,
  getNextZoomStep,
  getPreviousZoomStep,
  MIN_ZOOM,
  type MagnifierLayout,
  TIP_ZOOM,
} from '../magnifierGeometry';

/** The rest of the window's height is for the header, the zoom controls and the tips. */
const MAX_VIEWPORT_HEIGHT_FRACTION = 0.51;

export interface Magnifier extends MagnifierLayout {
  zoomRef: RefObject<ResumableZoomRefType | null>;
  /** The current zoom, updated on the UI thread. */
  zoom: SharedValue<number>;
  openTipIndex: number | null;
  /** A worklet. */
  handleTransform: (transform: { scale: number }) => void;
  zoomIn: () => void;
  zoomOut: () => void;
  openTip: (index: number) => void;
  closeTip: () => void;
}

export function useMagnifier(leaf: LeafPicture): Magnifier {
  const { width, height } = useWindowDimensions();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const zoom = useSharedValue(MIN_ZOOM);
  const [openTipIndex, setOpenTipIndex] = useState<number | null>(null);
  const { leafSize, viewportHeight } = calculateLayout(leaf, {
    width: width - 2 * GUTTER,
    height: height * MAX_VIEWPORT_HEIGHT_FRACTION,
  });

  const handleTransform = useCallback(
    ({ scale }: { scale: number }) => {
      'worklet';
      zoom.set(scale);
    },
    [zoom],
  );

  function openTip(index: number): void {
    const hotspot = leaf.hotspots[index];
    setOpenTipIndex(index);
    if (hotspot) {
      zoomRef.current?.zoom(Math.max(zoom.get(), TIP_ZOOM), {
        x: hotspot.x * leafSize.width,
        y: hotspot.y * leafSize.height,
      });
    }
  }

  function closeTip(): void {
    setOpenTipIndex(null);
    zoomRef.current?.reset();
  }

  return {
    zoomRef,
    zoom,
    leafSize,
    viewportHeight,
    openTipIndex,
    handleTransform,
    zoomIn: () => zoomRef.current?.zoom(getNextZoomStep(zoom.get())),
    zoomOut: () => zoomRef.current?.zoom(getPreviousZoomStep(zoom.get())),
    openTip,
    closeTip,
  };
}
