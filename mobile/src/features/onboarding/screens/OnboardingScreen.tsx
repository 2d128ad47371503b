import { type ReactElement, useState } from 'react';
import { QueryView } from '../../../components/ui';
import { useRateTables } from '../../../database/hooks/use-records';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { BackgroundStep } from '../components/BackgroundStep';
import { DetailSteps } from '../components/DetailSteps';
import { LocationStep } from '../components/LocationStep';

/** The details are saved before any permission is requested: Android may end the process while its settings are open. */
export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const [stage, setStage] = useState<'details' | 'location' | 'background'>('details');
  const rateTablesQuery = useRateTables();
  switch (stage) {
    case 'details':
      return (
        <QueryView query={rateTablesQuery}>
          {(rateTables) => <DetailSteps rateTables={rateTables} onDone={() => setStage('location')} />}
        </QueryView>
      );
    case 'location':
      return <LocationStep onDone={() => setStage('background')} />;
    case 'background':
      return <BackgroundStep onDone={() => navigation.replace('Tabs')} />;
  }
}
