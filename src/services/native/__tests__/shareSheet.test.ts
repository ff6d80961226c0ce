import { shareLibrary } from '../../../../dev/testing/nativeLibraries';
import { shareSheet } from '../shareSheet';

it('shares a file as a typed file URI', async () => {
  await shareSheet.shareFile('/cache/export.json', 'application/json');
  expect(shareLibrary.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///cache/export.json',
      type: 'application/json',
    }),
  );
});

it('resolves when the user cancels', async () => {
  await expect(
    shareSheet.shareText('Water on Friday'),
  ).resolves.toBeUndefined();
});
