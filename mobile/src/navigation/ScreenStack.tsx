import type { ComponentType, ReactElement } from 'react';
import type { ScreenComponents } from './navigation.types';
import { Stack, type StackParamList } from './root-stack';

interface ScreenStackProps {
  screens: Partial<ScreenComponents<StackParamList>>;
  /** Defaults to the first of `screens`. */
  initialRouteName?: keyof StackParamList;
}

/** A native stack without headers: `Screen` draws them, so that they grow with the system's text size. */
export function ScreenStack({ screens, initialRouteName }: ScreenStackProps): ReactElement {
  // Object.entries loses the pairing of route name and props, which the type of `screens` has checked.
  const entries = Object.entries(screens) as [keyof StackParamList, ComponentType][];
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      {entries.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
