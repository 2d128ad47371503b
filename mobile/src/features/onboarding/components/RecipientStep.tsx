import { RECIPIENT_KINDS } from '@veilogg/domain/records';
import type { OnboardingFormValues } from '@veilogg/domain/settings';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ListCard, SegmentedField, SwitchField, TextField } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { useServices } from '../../../providers/services-context';
import { SPACING } from '../../../theme';
import { INPUT_PROPS } from '../../settings/input-props';
import { StepLayout } from './StepLayout';

interface RecipientStepProps {
  control: Control<OnboardingFormValues>;
  footer: ReactNode;
  perKmNok: number;
  onBack: () => void;
}

export function RecipientStep({ control, footer, perKmNok, onBack }: RecipientStepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'settings']);
  const { systemUi } = useServices();
  const { formatNok } = useFormat();
  const [kind, hasAgreedRate] = useWatch({ control, name: ['recipient.kind', 'hasAgreedRate'] });
  const kindOptions = RECIPIENT_KINDS.map((value) => ({ value, label: t(`settings:recipients.${value}`) }));

  useEffect(() => systemUi.interceptBackAction(onBack), [systemUi, onBack]);

  return (
    <StepLayout
      stepNumber={2}
      icon="mail-outline"
      title={t('recipient.title')}
      description={t('recipient.description')}
      footer={footer}
      onBack={onBack}
    >
      <ListCard>
        <SwitchField
          control={control}
          name="hasAgreedRate"
          title={t('recipient.otherRate')}
          subtitle={t('recipient.standardRate', { rate: formatNok(perKmNok) })}
        />
        {hasAgreedRate && (
          <View style={styles.rateField}>
            <TextField
              control={control}
              name="agreedRate.perKmNok"
              label={t('settings:rates.perKm')}
              suffix={t('settings:rates.unit')}
              autoFocus
              {...INPUT_PROPS.rate}
            />
          </View>
        )}
      </ListCard>
      <Card>
        <SegmentedField
          control={control}
          name="recipient.kind"
          label={t('settings:recipients.kind')}
          options={kindOptions}
        />
        {kind === 'accountant' && (
          <TextField
            control={control}
            name="profile.employerName"
            label={t('recipient.employerName')}
            {...INPUT_PROPS.organisationName}
          />
        )}
        <TextField
          control={control}
          name="recipient.name"
          label={t(`recipient.${kind}Name`)}
          {...INPUT_PROPS.organisationName}
        />
        <TextField
          control={control}
          name="recipient.email"
          label={t('recipient.email')}
          {...INPUT_PROPS.recipientEmail}
        />
      </Card>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  rateField: { padding: SPACING.lg },
});
