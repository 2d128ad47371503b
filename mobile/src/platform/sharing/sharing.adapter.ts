import { shareAsync } from 'expo-sharing';
import type { SharedMediaType, SharingAdapter } from './sharing.types';

/** Android reads the media type, and iOS the Uniform Type Identifier. */
const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMediaType, string> = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
  'application/zip': 'public.zip-archive',
};

export const sharingAdapter: SharingAdapter = {
  shareFile: (uri, mediaType) => shareAsync(uri, { mimeType: mediaType, UTI: UNIFORM_TYPE_IDENTIFIERS[mediaType] }),
};
