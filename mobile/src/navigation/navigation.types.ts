import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

// root-stack.ts declares the global list. Reading it from there keeps screens from importing every feature's routes.
type AppParamList = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<AppParamList, Name>;

/** For `useNavigation<StackNavigation>()`, where `replace`, `push` or `popTo` is needed. */
export type StackNavigation = NativeStackNavigationProp<AppParamList>;

/** A component for each route of a feature. */
export type ScreenComponents<ParamList> = {
  [Name in keyof ParamList & keyof AppParamList]: ComponentType<ScreenProps<Name>>;
};
