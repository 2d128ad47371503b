export type ImageSource = 'camera' | 'library';

export type ImagePickResult = { status: 'picked'; cacheUri: string } | { status: 'cancelled' | 'denied' };

export interface ImagePicker {
  /** A picked image is an upright, downscaled JPEG without metadata, in the cache directory. */
  pickImage(source: ImageSource): Promise<ImagePickResult>;
  /** Returns, once, the image of a pick during which Android killed the app. Without one, the status is `cancelled`. */
  recoverImage(): Promise<ImagePickResult>;
}
