import {
  fakeSystemPermissions,
  fileSystemLibrary,
  imagePickerLibrary,
  setPlatform,
} from '../../../../dev/testing/nativeLibraries';
import { fileSystem } from '../fileSystem';
import { photoPicker } from '../photoPicker';

const { launchCamera, launchImageLibrary } = imagePickerLibrary;
const PHOTO_PATH = `${fileSystem.cacheDirectory}/photo.jpg`;
const PHOTO_URI = fileSystem.getUri(PHOTO_PATH);

it.each([
  ['camera', launchCamera],
  ['photoLibrary', launchImageLibrary],
] as const)('returns the photo from %s', async (source, launch) => {
  await fileSystem.writeText(PHOTO_PATH, 'photo');
  launch.mockResolvedValueOnce({ assets: [{ uri: PHOTO_URI }] });
  expect(await photoPicker.pick(source)).toEqual({
    status: 'picked',
    uri: PHOTO_URI,
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'unavailable'],
])('maps %j to %s', async (response, status) => {
  launchCamera.mockResolvedValueOnce(response);
  expect(await photoPicker.pick('camera')).toEqual({ status });
});

it('reports an asset without a file as unavailable', async () => {
  launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri: PHOTO_URI }] });
  expect(await photoPicker.pick('photoLibrary')).toEqual({
    status: 'unavailable',
  });
});

it('does not open a denied camera on iOS', async () => {
  fakeSystemPermissions.promptAnswer = 'blocked';
  expect(await photoPicker.pick('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it.each([
  ['android', 'rn_image_picker_lib_temp_1.jpg'],
  ['ios', 'E621E1F8.jpg'],
] as const)(
  'removes only its temporary copies on %s',
  async (platform, copyName) => {
    setPlatform(platform);
    const directory = fileSystemLibrary.TemporaryDirectoryPath;
    await fileSystem.writeText(`${directory}/${copyName}`, 'photo');
    await fileSystem.writeText(`${directory}/export.json`, '{}');
    await photoPicker.removeTemporaryFiles();
    expect(await fileSystem.listDirectory(directory)).toEqual(['export.json']);
  },
);
