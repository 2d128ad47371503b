import type { ReactElement } from 'react';
import { LoadingState, Screen } from '../../../components/ui';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
