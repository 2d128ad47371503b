import type { ScreenComponents } from '../../navigation/navigation.types';
import { SyncStatusScreen } from './screens/SyncStatusScreen';

export type SyncParamList = { SyncStatus: undefined };

export const SYNC_SCREENS: ScreenComponents<SyncParamList> = { SyncStatus: SyncStatusScreen };
