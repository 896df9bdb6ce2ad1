import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

async function takePhoto() {
  if (!(await requestCameraPermissionsAsync()).granted) return null;
  try {
    return (await launchCameraAsync({ mediaTypes: ['images'] })).assets ?? [];
  } catch (error) {
    // Up to Android 9, opening the camera asks for storage as well.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return null;
    throw error;
  }
}

export const photos = {
  /** What the user took with the `camera` or chose from the `library`. Null when the camera is refused. */
  async pick(source, limit) {
    if (source === 'camera') return takePhoto();
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      orderedSelection: true,
      selectionLimit: limit,
    });
    return assets ?? [];
  },

  /** The address of a JPEG copy whose longest side is at most `side`. This also converts HEIC, which the server cannot read. */
  async resize({ uri, width, height }, side, { lossless = false } = {}) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > side) context.resize(width > height ? { width: side } : { height: side });
    const image = await context.renderAsync();
    const saved = await image.saveAsync({
      format: lossless ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    // Ten full-size bitmaps would not wait for the garbage collector.
    context.release();
    image.release();
    return saved.uri;
  },

  clearCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
