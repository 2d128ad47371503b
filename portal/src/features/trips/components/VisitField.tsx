import { TextInput } from '@mantine/core';
import { toOsloTime } from '@veilogg/domain/format';
import type { Visit } from '@veilogg/domain/records';
import { formatAddress } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoClose } from 'react-icons/io5';
import { IconButton } from '../../../components/ui/IconButton';
import { useLanguage } from '../../../i18n/use-format';
import type { TripEditor } from '../hooks/use-trip-editor';

export function VisitField({ editor: { form }, visit }: { editor: TripEditor; visit: Visit }): ReactElement {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const { arrivedAt, durationMinutes } = visit;
  const { visitEdits } = form.values;
  const time = toOsloTime(arrivedAt);

  function editVisit(address: string | null): void {
    form.setFieldValue('visitEdits', [
      ...visitEdits.filter((edit) => edit.arrivedAt !== arrivedAt),
      { arrivedAt, address },
    ]);
  }

  return (
    <TextInput
      {...form.getInputProps('visitEdits')}
      mt={-6}
      label={t('route.visit', { time, durationMinutes })}
      placeholder={formatAddress('', language)}
      value={visitEdits.find((edit) => edit.arrivedAt === arrivedAt)?.address ?? visit.address}
      onChange={(event) => editVisit(event.currentTarget.value)}
      rightSection={
        <IconButton icon={IoClose} label={t('route.removeVisit', { time })} onClick={() => editVisit(null)} />
      }
    />
  );
}
