import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon } from '../components/ui';
import { ReportsScreen } from '../features/reports/screens/ReportsScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { SyncFailureToast } from '../features/sync/components/SyncFailureToast';
import { TrackingEffects } from '../features/tracking/components/TrackingEffects';
import { useRecording } from '../features/tracking/hooks/use-recording';
import { HomeScreen } from '../features/tracking/screens/HomeScreen';
import { LogbookScreen } from '../features/trips/screens/LogbookScreen';
import type { TabParamList } from './root-stack';

const TAB_BAR_HEIGHT = 58;
const TAB_ICON_SIZE = 23;
const TAB_ICONS = { Home: 'home', Logbook: 'book', Reports: 'document-text', Settings: 'settings' } as const;

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation(['common', 'tracking']);
  const insets = useSafeAreaInsets();
  const { data: recording } = useRecording();
  // Reminds the driver on every tab that a trip is still running.
  const recordingOptions: BottomTabNavigationOptions = {
    title: t('tracking:recording.title'),
    tabBarAccessibilityLabel: t('tracking:recording.title'),
    tabBarIcon: () => <Icon name="navigate-circle" size={TAB_ICON_SIZE} color="success" />,
  };
  return (
    <>
      <Tabs.Navigator
        screenOptions={({ route: { name } }) => ({
          headerShown: false,
          title: t(`tabs.${name}`),
          // The default label on iOS ends in "tab, 1 of 4" in every language.
          tabBarAccessibilityLabel: t(`tabs.${name}`),
          tabBarLabelPosition: 'below-icon',
          tabBarLabel: ({ focused, children }) => (
            <AppText variant="tab" color={focused ? 'link' : 'secondary'} numberOfLines={1}>
              {children}
            </AppText>
          ),
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
          tabBarIcon: ({ focused }) => (
            <Icon
              name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={TAB_ICON_SIZE}
              color={focused ? 'link' : 'secondary'}
            />
          ),
        })}
      >
        <Tabs.Screen name="Home" component={HomeScreen} options={recording ? recordingOptions : undefined} />
        <Tabs.Screen name="Logbook" component={LogbookScreen} />
        <Tabs.Screen name="Reports" component={ReportsScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <TrackingEffects />
      <SyncFailureToast />
    </>
  );
}
