import { Checkbox } from '@mantine/core';
import type { ClaimPreview } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDoneOutline, IoDocumentTextOutline } from 'react-icons/io5';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useFormat } from '../../../i18n/use-format';
import { IssueList } from './IssueList';
import { LineTable } from './LineTable';
import { PayrollTable } from './PayrollTable';
import { PrivateLines } from './PrivateLines';
import { TotalsCard } from './TotalsCard';

function EmptyClaim({ preview }: { preview: ClaimPreview }): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <>
      <Card>
        {preview.claimedTripCount > 0 ? (
          <EmptyState
            icon={IoCheckmarkDoneOutline}
            tone="success"
            title={t('allClaimed.title')}
            description={t('allClaimed.description')}
          />
        ) : (
          <EmptyState icon={IoDocumentTextOutline} title={t('noTrips.title')} description={t('noTrips.description')} />
        )}
      </Card>
      <IssueList kind="warnings" issues={preview.warnings} />
    </>
  );
}

export function ClaimContent({
  preview,
  onToggleTrip,
}: {
  preview: ClaimPreview;
  onToggleTrip: (tripId: string) => void;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDayAndTime, formatPeriod } = useFormat();
  if (preview.claimableLines.length === 0) return <EmptyClaim preview={preview} />;

  const includedLines = new Set(preview.lines);
  const rows = preview.claimableLines.map((line) => {
    const label = t('lines.include', { start: formatDayAndTime(line.startedAt) });
    const firstCell = (
      <Checkbox
        size="xs"
        aria-label={label}
        checked={includedLines.has(line)}
        onChange={() => onToggleTrip(line.tripId)}
      />
    );
    return { line, firstCell, isStruckOut: !includedLines.has(line) };
  });
  return (
    <>
      <TotalsCard label={t('totals.toClaim', { period: formatPeriod(preview.period) })} changes={preview} />
      {preview.claimedTripCount > 0 && (
        <Banner tone="info">{t('lines.alreadyClaimed', { count: preview.claimedTripCount })}</Banner>
      )}
      <IssueList kind="blockers" issues={preview.blockers} />
      <IssueList kind="warnings" issues={preview.warnings} />
      <PayrollTable changes={preview} />
      <LineTable
        title={t('totals.trips')}
        description={t('lines.hint')}
        firstColumnLabel={t('lines.included')}
        rows={rows}
        canOpenTrips
      />
      <PrivateLines lines={preview.privateLines} />
    </>
  );
}
