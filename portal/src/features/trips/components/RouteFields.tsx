import { Group, Textarea, Timeline } from '@mantine/core';
import { isCalendarDate } from '@veilogg/domain/format';
import { applyVisitEdits, shiftEndDate } from '@veilogg/domain/trips';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, TimeField } from '../../../components/ui/DateTimeFields';
import { Section } from '../../../components/ui/Section';
import { AddressField } from '../../favourites/components/AddressField';
import type { TripEditor } from '../hooks/use-trip-editor';
import { VisitField } from './VisitField';

export function RouteFields({ editor }: { editor: TripEditor }): ReactElement {
  const { t } = useTranslation('trips');
  const { form, storedTrip } = editor;
  const visits = applyVisitEdits(storedTrip.visits, form.values.visitEdits);
  // A date passes through invalid values while it is typed, so the end date shifts from where the typing began.
  const [datesAtFocus, setDatesAtFocus] = useState(form.values);

  function setStartDate(startDate: string): void {
    form.setFieldValue('startDate', startDate);
    if (isCalendarDate(startDate)) form.setFieldValue('endDate', shiftEndDate(datesAtFocus, startDate));
  }

  return (
    <Section title={t('route.title')}>
      <Timeline active={visits.length + 1} bulletSize={14} lineWidth={2}>
        <Timeline.Item>
          <AddressField label={t('route.start')} mt={-6} {...form.getInputProps('start')} value={form.values.start} />
          <Group grow gap="sm" mt={6} align="flex-start">
            <DateField
              label={t('route.startDate')}
              {...form.getInputProps('startDate')}
              onFocus={() => setDatesAtFocus(form.values)}
              onChange={setStartDate}
            />
            <TimeField label={t('route.startTime')} {...form.getInputProps('startTime')} />
          </Group>
        </Timeline.Item>
        {visits.map((visit) => (
          <Timeline.Item key={visit.arrivedAt} mt="lg">
            <VisitField editor={editor} visit={visit} />
          </Timeline.Item>
        ))}
        <Timeline.Item mt="lg">
          <AddressField label={t('route.end')} mt={-6} {...form.getInputProps('end')} value={form.values.end} />
          <Group grow gap="sm" mt={6} align="flex-start">
            <DateField label={t('route.endDate')} {...form.getInputProps('endDate')} />
            <TimeField label={t('route.endTime')} {...form.getInputProps('endTime')} />
          </Group>
        </Timeline.Item>
      </Timeline>
      <Textarea
        label={t('route.note')}
        description={t('route.noteHint')}
        rows={2}
        {...form.getInputProps('routeNote')}
      />
    </Section>
  );
}
