import {
  calculateLayout,
  getNextZoomStep,
  getPreviousZoomStep,
} from '../magnifierGeometry';

const LEAF = { widthPx: 3000, heightPx: 4000, hotspots: [{ x: 0.5, y: 0.6 }] };

it('shows the whole leaf in tall bounds', () => {
  expect(calculateLayout(LEAF, { width: 375, height: 600 })).toEqual({
    leafSize: { width: 375, height: 500 },
    viewportHeight: 500,
  });
});

it('shows three quarters of the leaf in wide bounds', () => {
  expect(calculateLayout(LEAF, { width: 900, height: 375 })).toEqual({
    leafSize: { width: 375, height: 500 },
    viewportHeight: 375,
  });
});

it('shrinks the leaf until its outermost hotspot is visible', () => {
  const leaf = { ...LEAF, hotspots: [{ x: 0.5, y: 0.1 }] };

  const { leafSize } = calculateLayout(leaf, { width: 288, height: 280 });

  expect(leafSize.height).toBeCloseTo(300);
});

it.each([
  [1, 2],
  [1.98, 4],
  [3, 4],
  [8, 8],
])('zooms in from %d to %d', (zoom, expectedZoom) => {
  expect(getNextZoomStep(zoom)).toBe(expectedZoom);
});

it.each([
  [8, 4],
  [4.02, 2],
  [3, 2],
  [1, 1],
])('zooms out from %d to %d', (zoom, expectedZoom) => {
  expect(getPreviousZoomStep(zoom)).toBe(expectedZoom);
});
