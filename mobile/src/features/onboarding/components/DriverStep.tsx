import type { OnboardingFormValues } from '@veilogg/domain/settings';
import type { ReactElement, ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, TextField } from '../../../components/ui';
import { useSignOut } from '../../auth/hooks/use-sign-out';
import { INPUT_PROPS } from '../../settings/input-props';
import { StepLayout } from './StepLayout';

interface DriverStepProps {
  control: Control<OnboardingFormValues>;
  footer: ReactNode;
}

export function DriverStep({ control, footer }: DriverStepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'settings']);
  const signOut = useSignOut();
  return (
    <StepLayout
      stepNumber={1}
      icon="car-outline"
      title={t('driver.title')}
      description={t('driver.description')}
      footer={footer}
    >
      <Card>
        <TextField
          control={control}
          name="profile.displayName"
          label={t('settings:profile.name')}
          {...INPUT_PROPS.personName}
        />
        <TextField
          control={control}
          name="profile.postalAddress"
          label={t('settings:profile.postalAddress')}
          placeholder={t('driver.addressPlaceholder')}
          {...INPUT_PROPS.postalAddress}
        />
        <TextField control={control} name="vehicle.regNo" label={t('settings:vehicles.regNo')} {...INPUT_PROPS.regNo} />
      </Card>
      <Button variant="text" label={t('settings:account.signOut')} onPress={signOut} />
    </StepLayout>
  );
}
