import { RECEIPT_IMAGE } from '@veilogg/domain/expenses';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ImagePicker, ImagePickResult } from './image-picker.types';

/** Both platforms encode the decoded bitmap, so the copy has no EXIF data and thus no GPS position. */
async function saveDownscaledJpeg(uri: string): Promise<string> {
  const { maxSidePx, jpegQuality } = RECEIPT_IMAGE;
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
  image.release();
  context.release();
  return result.uri;
}

async function convertPickerResult({ assets }: ImagePickerResult): Promise<ImagePickResult> {
  const asset = assets?.[0];
  return asset ? { status: 'picked', cacheUri: await saveDownscaledJpeg(asset.uri) } : { status: 'cancelled' };
}

export const imagePickerAdapter: ImagePicker = {
  async pickImage(source) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return convertPickerResult(await launchPicker({ mediaTypes: ['images'] }));
  },
  async recoverImage() {
    const pendingResult = await getPendingResultAsync();
    return pendingResult && 'assets' in pendingResult ? convertPickerResult(pendingResult) : { status: 'cancelled' };
  },
};
