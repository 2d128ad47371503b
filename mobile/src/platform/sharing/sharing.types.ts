export type SharedMediaType = 'application/pdf' | 'text/csv' | 'application/zip';

export interface SharingAdapter {
  /** Resolves when the share sheet closes, whether or not the file was shared. */
  shareFile: (uri: string, mediaType: SharedMediaType) => Promise<void>;
}
