import { type RateTables, resolveRate } from '@veilogg/domain/allowance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { useToday } from '../../settings/hooks/use-today';
import { useOnboardingForm } from '../hooks/use-onboarding-form';
import { DriverStep } from './DriverStep';
import { RecipientStep } from './RecipientStep';

export function DetailSteps({ rateTables, onDone }: { rateTables: RateTables; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const rate = resolveRate(rateTables, useToday());
  const { step, control, isSaving, submitStep, showDriverStep } = useOnboardingForm(rateTables, onDone);
  const footer = <Button label={t('continue')} isLoading={isSaving} onPress={submitStep} />;
  if (step === 'driver') return <DriverStep control={control} footer={footer} />;
  return <RecipientStep control={control} footer={footer} perKmNok={rate.perKmNok} onBack={showDriverStep} />;
}
