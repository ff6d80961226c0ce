import { imageResizerLibrary } from '../../../../dev/testing/nativeLibraries';
import { imageResizer } from '../imageResizer';

const { createResizedImage } = imageResizerLibrary;

beforeEach(() => {
  createResizedImage.mockResolvedValue({
    path: '/cache/b.JPEG',
    uri: 'file:///cache/b.JPEG',
  });
});

it('returns a path, not a URI', async () => {
  expect(await imageResizer.resize('file:///a.heic', 1600)).toBe(
    '/cache/b.JPEG',
  );
});

it('requests a JPEG without rotation, metadata or enlargement', async () => {
  await imageResizer.resize('file:///a.heic', 1600);
  expect(createResizedImage).toHaveBeenCalledWith(
    'file:///a.heic',
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});
