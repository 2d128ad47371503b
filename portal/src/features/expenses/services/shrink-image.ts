import { RECEIPT_IMAGE } from '@veilogg/domain/expenses';

/** Returns a downscaled JPEG. It is encoded from the upright pixels, so it has no EXIF data and no GPS position. */
export async function shrinkImage(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, RECEIPT_IMAGE.maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context.');

  // JPEG has no alpha channel, and would show transparent pixels as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: RECEIPT_IMAGE.jpegQuality });
}
