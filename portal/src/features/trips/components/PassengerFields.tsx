import { Input, TextInput } from '@mantine/core';
import { LIMITS } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { IoClose, IoPersonOutline } from 'react-icons/io5';
import { AddButton } from '../../../components/ui/AddButton';
import { IconButton } from '../../../components/ui/IconButton';
import { Section } from '../../../components/ui/Section';
import type { TripEditor } from '../hooks/use-trip-editor';

export function PassengerFields({ editor: { form } }: { editor: TripEditor }): ReactElement {
  const { t } = useTranslation('trips');
  const names = form.values.passengerNames;

  function setNames(passengerNames: string[]): void {
    form.setFieldValue('passengerNames', passengerNames);
  }

  function addPassenger(): void {
    // The new field must exist before it can take the focus.
    flushSync(() => setNames([...names, '']));
    document.getElementById(`passenger-${names.length}`)?.focus();
  }

  const addButton = names.length < LIMITS.maxPassengerCount && (
    <AddButton onClick={addPassenger}>{t('passengers.add')}</AddButton>
  );
  return (
    <Section title={t('passengers.title')} description={t('passengers.hint')} action={addButton}>
      {names.map((name, index) => (
        <TextInput
          key={index}
          id={`passenger-${index}`}
          data-path="passengerNames"
          aria-label={t('passengers.name', { number: index + 1 })}
          placeholder={t('passengers.name', { number: index + 1 })}
          leftSection={<IoPersonOutline aria-hidden />}
          rightSection={
            <IconButton
              icon={IoClose}
              label={t('passengers.remove', { number: index + 1 })}
              onClick={() => setNames(names.toSpliced(index, 1))}
            />
          }
          value={name}
          onChange={(event) => setNames(names.with(index, event.currentTarget.value))}
        />
      ))}
      {form.errors.passengerNames && <Input.Error>{form.errors.passengerNames}</Input.Error>}
    </Section>
  );
}
