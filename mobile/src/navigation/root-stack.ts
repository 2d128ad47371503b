import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { CalendarMonth, Period } from '@veilogg/domain/records';
import type { LogbookFilter } from '@veilogg/domain/trips';
import type { AccountParamList } from '../features/account/routes';
import type { AuthParamList } from '../features/auth/routes';
import type { ExpensesParamList } from '../features/expenses/routes';
import type { FavouritesParamList } from '../features/favourites/routes';
import type { ReportsParamList } from '../features/reports/routes';
import type { ReviewParamList } from '../features/review/routes';
import type { SettingsParamList } from '../features/settings/routes';
import type { SyncParamList } from '../features/sync/routes';
import type { TripsParamList } from '../features/trips/routes';

export type TabParamList = {
  Home: undefined;
  Logbook: { month?: CalendarMonth; filter?: LogbookFilter } | undefined;
  Reports: { period: Period } | undefined;
  Settings: undefined;
};

export type StackParamList = {
  VerifyEmail: undefined;
  Restoring: undefined;
  SessionFailed: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AuthParamList &
  ExpensesParamList &
  FavouritesParamList &
  ReportsParamList &
  ReviewParamList &
  SettingsParamList &
  SyncParamList &
  TripsParamList;

export const Stack = createNativeStackNavigator<StackParamList>();

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
