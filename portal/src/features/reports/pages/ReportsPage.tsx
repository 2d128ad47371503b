import { Checkbox } from '@mantine/core';
import { capitaliseFirstLetter, getMonthPeriod } from '@veilogg/domain/format';
import type { Period } from '@veilogg/domain/records';
import { findLastRecipientId, previewClaim, resolveRecipientId } from '@veilogg/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthSwitcher } from '../../../components/ui/MonthSwitcher';
import { Page } from '../../../components/ui/Page';
import { QueryContent } from '../../../components/ui/QueryContent';
import { SectionCard } from '../../../components/ui/Section';
import { useMonthParam } from '../../../hooks/use-month-param';
import { useUrlState } from '../../../hooks/use-url-state';
import { useFormat } from '../../../i18n/use-format';
import { useAccount } from '../../account/hooks/use-account';
import { TripPanelOutlet } from '../../trips/components/TripPanelOutlet';
import { ClaimContent } from '../components/ClaimContent';
import { DateRangeButton } from '../components/DateRangeButton';
import { GenerateButton } from '../components/GenerateButton';
import { RecipientSelect } from '../components/RecipientSelect';
import { ReportLayout } from '../components/ReportLayout';
import { useReportHeaders, useReportSource } from '../hooks/use-report-queries';
import { validatePeriod } from '../validate-period';

/** Returns the URL's `from` and `to` where they are valid, else its month. */
function usePeriodParams(): Period {
  const month = useMonthParam();
  const { searchParams } = useUrlState();
  const range = { from: searchParams.get('from') ?? '', to: searchParams.get('to') ?? '' };
  return validatePeriod(range).length === 0 ? range : getMonthPeriod(month);
}

export function ReportsPage(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatPeriod } = useFormat();
  const { recipients } = useAccount();
  const month = useMonthParam();
  const period = usePeriodParams();
  const { updateParams } = useUrlState();
  const query = useReportSource(period);
  const [chosenRecipientId, setRecipientId] = useState<string | null>(null);
  const [includePrivate, setIncludePrivate] = useState(false);
  const [excludedTripIds, setExcludedTripIds] = useState<string[]>([]);
  const { data: reportHeaders = [] } = useReportHeaders();
  const recipientId = resolveRecipientId(recipients, chosenRecipientId ?? findLastRecipientId(reportHeaders));
  const source = query.data;
  const preview = source && previewClaim(source, { period, recipientId, includePrivate, excludedTripIds });

  function toggleTrip(tripId: string): void {
    setExcludedTripIds((ids) => (ids.includes(tripId) ? ids.filter((id) => id !== tripId) : [...ids, tripId]));
  }

  const actions = (
    <>
      <MonthSwitcher
        month={month}
        onChange={(value) => updateParams({ month: value, from: null, to: null, trip: null })}
      />
      <DateRangeButton
        period={period}
        onChange={(range) => updateParams({ ...range, month: range.from.slice(0, 7), trip: null })}
      />
    </>
  );
  const controls = (
    <SectionCard title={t('newReport')} description={capitaliseFirstLetter(formatPeriod(period))}>
      <RecipientSelect recipientId={recipientId} onChange={setRecipientId} />
      <Checkbox
        label={t('includePrivate')}
        description={t('includePrivateHint')}
        checked={includePrivate}
        onChange={(event) => setIncludePrivate(event.currentTarget.checked)}
      />
      {preview && <GenerateButton label={t('generate')} source={source} preview={preview} />}
    </SectionCard>
  );
  return (
    <Page title={t('common:navigation.reports')} actions={actions}>
      <ReportLayout controls={controls}>
        <QueryContent query={query} skeletonHeightsPx={[170, 260, 320]}>
          {() => preview && <ClaimContent preview={preview} onToggleTrip={toggleTrip} />}
        </QueryContent>
      </ReportLayout>
      {source && <TripPanelOutlet logbook={source} />}
    </Page>
  );
}
