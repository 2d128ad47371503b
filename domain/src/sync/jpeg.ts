const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** A receipt must be a JPEG image; both clients convert to it when they shrink the picture. */
export function isJpeg(content: Uint8Array): boolean {
  return JPEG_SIGNATURE.every((byte, index) => content[index] === byte);
}
