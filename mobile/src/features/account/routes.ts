import type { ScreenComponents } from '../../navigation/navigation.types';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ExportDataScreen } from './screens/ExportDataScreen';

export type AccountParamList = {
  ChangePassword: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
};

export const ACCOUNT_SCREENS: ScreenComponents<AccountParamList> = {
  ChangePassword: ChangePasswordScreen,
  ExportData: ExportDataScreen,
  DeleteAccount: DeleteAccountScreen,
};
