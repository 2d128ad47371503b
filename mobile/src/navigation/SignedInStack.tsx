import type { ReactElement } from 'react';
import { useProfile } from '../database/hooks/use-records';
import { ACCOUNT_SCREENS } from '../features/account/routes';
import { EXPENSES_SCREENS } from '../features/expenses/routes';
import { FAVOURITES_SCREENS } from '../features/favourites/routes';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { REPORTS_SCREENS } from '../features/reports/routes';
import { REVIEW_SCREENS } from '../features/review/routes';
import { SETTINGS_SCREENS } from '../features/settings/routes';
import { SYNC_SCREENS } from '../features/sync/routes';
import { TRIPS_SCREENS } from '../features/trips/routes';
import { ScreenStack } from './ScreenStack';
import { TabNavigator } from './TabNavigator';

const SCREENS = {
  Tabs: TabNavigator,
  Onboarding: OnboardingScreen,
  ...ACCOUNT_SCREENS,
  ...EXPENSES_SCREENS,
  ...FAVOURITES_SCREENS,
  ...REPORTS_SCREENS,
  ...REVIEW_SCREENS,
  ...SETTINGS_SCREENS,
  ...SYNC_SCREENS,
  ...TRIPS_SCREENS,
};

/** The profile selects only the first screen: Onboarding saves it halfway, and must stay open afterwards. */
export function SignedInStack(): ReactElement | null {
  const profileQuery = useProfile();
  if (profileQuery.isLoadingError) throw profileQuery.error;
  if (profileQuery.isPending) return null;
  return <ScreenStack screens={SCREENS} initialRouteName={profileQuery.data ? 'Tabs' : 'Onboarding'} />;
}
