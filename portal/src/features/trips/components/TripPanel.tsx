import { Box, Button, Group, Stack } from '@mantine/core';
import { type TripAggregate, UNSAVED } from '@veilogg/domain/records';
import { formatRoute } from '@veilogg/domain/trips';
import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import { SidePanel } from '../../../components/ui/SidePanel';
import { useFormat, useLanguage } from '../../../i18n/use-format';
import { ExpensesSection } from '../../expenses/components/ExpensesSection';
import { TripMap } from '../../map/components/TripMap';
import { SuggestionsSection } from '../../suggestions/components/SuggestionsSection';
import { useTripEditor } from '../hooks/use-trip-editor';
import { useTripPanel } from '../hooks/use-trip-panel';
import { AmountCard } from './AmountCard';
import { DistanceFields } from './DistanceFields';
import { PassengerFields } from './PassengerFields';
import { PurposeFields } from './PurposeFields';
import { RouteFields } from './RouteFields';
import { TripActions } from './TripActions';
import { TripNotices } from './TripNotices';

export function TripPanel({ aggregate }: { aggregate: TripAggregate }): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const language = useLanguage();
  const { formatDayAndTime } = useFormat();
  const { requestClose } = useTripPanel();
  const editor = useTripEditor(aggregate.trip);
  const formId = useId();
  const { trip } = aggregate;
  const isSaved = trip.updatedAt !== UNSAVED;

  const footer = (
    <>
      <ErrorBanner error={editor.saveError} onRetry={editor.submitForm} />
      <Group gap="xs">
        {isSaved && <TripActions aggregate={aggregate} hasUnsavedEdits={editor.isDirty} />}
        <Button type="submit" form={formId} ml="auto" miw={110} loading={editor.isSaving}>
          {t('common:save')}
        </Button>
      </Group>
    </>
  );
  return (
    <SidePanel
      title={isSaved ? t('title', { start: formatDayAndTime(trip.startedAt) }) : t('newTitle')}
      subtitle={isSaved ? formatRoute(trip, language) : t('newSubtitle')}
      footer={footer}
      onClose={requestClose}
    >
      <Box component="form" id={formId} display="contents" noValidate onSubmit={editor.submitForm}>
        <Stack gap="sm">
          {trip.trackVersion !== null && <TripMap aggregate={aggregate} />}
          <AmountCard editor={editor} />
          <TripNotices editor={editor} />
        </Stack>
        <PurposeFields editor={editor} />
        <SuggestionsSection aggregate={aggregate} />
        {isSaved && <ExpensesSection aggregate={aggregate} />}
        <RouteFields editor={editor} />
        <DistanceFields editor={editor} />
        <PassengerFields editor={editor} />
      </Box>
    </SidePanel>
  );
}
