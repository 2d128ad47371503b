import { File } from 'expo-file-system';
import { prepareDestination } from '../files/files.adapter';
import type { Downloads } from './downloads.types';

export const downloadsAdapter: Downloads = {
  async downloadFile(url, path, headers) {
    await File.downloadFileAsync(url, prepareDestination(path), { headers, idempotent: true });
  },
};
