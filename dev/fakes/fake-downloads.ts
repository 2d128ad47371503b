import type { AxiosInstance } from 'axios';
import type { Downloads } from '../../mobile/src/platform/downloads/downloads.types';
import type { Files } from '../../mobile/src/platform/files/files.types';

export function createFakeDownloads(http: AxiosInstance, files: Files): Downloads {
  return {
    async downloadFile(url, path, headers) {
      const response = await http.get<ArrayBuffer>(url, { headers, responseType: 'arraybuffer' });
      await files.writeFile(path, new Uint8Array(response.data));
    },
  };
}
