import type { SharingAdapter } from '../../mobile/src/platform/sharing/sharing.types';

export interface FakeSharing extends SharingAdapter {
  sharedUris: string[];
}

export function createFakeSharing(): FakeSharing {
  const sharedUris: string[] = [];
  return {
    sharedUris,
    async shareFile(uri) {
      sharedUris.push(uri);
    },
  };
}
