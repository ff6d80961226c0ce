import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickResult } from '../photos';
import { fileSystem } from './fileSystem';
import { convertUriToPath } from './fileUri';
import { permissions } from './permissions';

const ANDROID_COPY_PATTERN = /^rn_image_picker_lib_temp_/;
const IOS_COPY_PATTERN = /\.(jpg|png|gif)$/;

async function toPickResult(
  response: ImagePickerResponse,
): Promise<PhotoPickResult> {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  const uri = response.assets?.[0]?.uri;
  // An iCloud photo that failed to download has a URI and no file.
  return uri && (await fileSystem.exists(convertUriToPath(uri)))
    ? { status: 'picked', uri }
    : { status: 'unavailable' };
}

export const photoPicker: PhotoPicker = {
  async pick(source) {
    // On iOS the library shows a black preview instead of reporting a denied camera.
    if ((await permissions.request(source)) !== 'granted') {
      return { status: 'denied' };
    }
    const response = await (source === 'camera'
      ? launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
      : launchImageLibrary({ mediaType: 'photo' }));
    return toPickResult(response);
  },
  async removeTemporaryFiles() {
    const pattern =
      Platform.OS === 'android' ? ANDROID_COPY_PATTERN : IOS_COPY_PATTERN;
    const directory = TemporaryDirectoryPath.replace(/\/$/, '');
    const names = await fileSystem.listDirectory(directory);
    await Promise.all(
      names
        .filter(name => pattern.test(name))
        .map(name => fileSystem.remove(`${directory}/${name}`)),
    );
  },
};
