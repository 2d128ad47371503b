import type { TripFormValues } from '@veilogg/domain/trips';
import { LIMITS } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, AppTextInput, Button, Card, IconButton, Section } from '../../../../components/ui';

export function PassengerSection(): ReactElement {
  const { t } = useTranslation('trips');
  const { field, fieldState } = useController<TripFormValues, 'passengerNames'>({ name: 'passengerNames' });
  const { value: names, onChange: setNames } = field;

  function renderNameInput(name: string, index: number): ReactElement {
    const number = index + 1;
    return (
      <AppTextInput
        key={index}
        label={t('passengers.name', { number })}
        placeholder={t('passengers.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        onChange={(newName) =>
          setNames(names.map((otherName, otherIndex) => (otherIndex === index ? newName : otherName)))
        }
        trailing={
          <IconButton
            icon="close"
            color="secondary"
            label={t('passengers.remove', { number })}
            onPress={() => setNames(names.filter((_, otherIndex) => otherIndex !== index))}
          />
        }
      />
    );
  }

  return (
    <Section
      title={t('fields.passengerNames')}
      footnote={names.includes('') ? t('passengers.nameRequired') : undefined}
    >
      {names.length > 0 && (
        <Card>
          {names.map(renderNameInput)}
          {fieldState.error && (
            <AppText role="alert" variant="caption" color="error">
              {fieldState.error.message}
            </AppText>
          )}
        </Card>
      )}
      {names.length < LIMITS.maxPassengerCount && (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('passengers.add')}
          onPress={() => setNames([...names, ''])}
        />
      )}
    </Section>
  );
}
