/** How a receipt photo is downscaled before it is stored. Its text stays legible at a few hundred kB. */
export const RECEIPT_IMAGE = { maxSidePx: 1800, jpegQuality: 0.7 } as const;
