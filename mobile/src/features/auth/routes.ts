import type { ScreenComponents } from '../../navigation/navigation.types';
import { EnterCodeScreen } from './screens/EnterCodeScreen';
import { RegisterScreen } from './screens/RegisterScreen';
import { RequestCodeScreen } from './screens/RequestCodeScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';

export type AuthParamList = {
  SignIn: undefined;
  Register: { email: string };
  RequestCode: { email: string; nextScreen: 'EnterCode' | 'ResetPassword' };
  EnterCode: { email: string };
  ResetPassword: { email: string };
};

export const AUTH_SCREENS: ScreenComponents<AuthParamList> = {
  SignIn: SignInScreen,
  Register: RegisterScreen,
  RequestCode: RequestCodeScreen,
  EnterCode: EnterCodeScreen,
  ResetPassword: ResetPasswordScreen,
};
