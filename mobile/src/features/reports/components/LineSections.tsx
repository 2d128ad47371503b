import { toOsloDate } from '@veilogg/domain/format';
import type { PrivateReportLine, ReportLine } from '@veilogg/domain/records';
import { computeLineTotal, type LineChanges, listNumberedLines, REPORT_TEXTS } from '@veilogg/domain/reports';
import { formatRoute } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandableList, ListRow, Section, ToggleRow } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';

function useDescribeLine(): (line: ReportLine, sign: number) => string {
  const { language, formatDayAndMonth, formatKm, formatNok } = useFormat();
  return (line, sign) => {
    const figures = [
      formatDayAndMonth(toOsloDate(line.startedAt)),
      formatKm(line.distanceKm),
      formatNok(sign * computeLineTotal(line)),
    ];
    return `${figures.join(' · ')}\n${formatRoute(line, language)}`;
  };
}

interface ClaimableLineSectionProps {
  lines: ReportLine[];
  excludedTripIds: string[];
  claimedTripCount: number;
  onChange: (excludedTripIds: string[]) => void;
}

export function ClaimableLineSection({
  lines,
  excludedTripIds,
  claimedTripCount,
  onChange,
}: ClaimableLineSectionProps): ReactElement {
  const { t } = useTranslation('reports');
  const describeLine = useDescribeLine();
  function setIncluded({ tripId }: ReportLine, isIncluded: boolean): void {
    onChange(isIncluded ? excludedTripIds.filter((id) => id !== tripId) : [...excludedTripIds, tripId]);
  }
  return (
    <Section
      title={t('lines.title')}
      footnote={claimedTripCount > 0 ? t('lines.alreadyClaimed', { count: claimedTripCount }) : t('lines.hint')}
    >
      <ExpandableList
        items={lines}
        renderRow={(line) => (
          <ToggleRow
            key={line.tripId}
            kind="checkbox"
            title={line.purpose}
            subtitle={describeLine(line, 1)}
            isChecked={!excludedTripIds.includes(line.tripId)}
            onChange={(isIncluded) => setIncluded(line, isIncluded)}
          />
        )}
      />
    </Section>
  );
}

export function LineSection({ changes, isCorrection }: { changes: LineChanges; isCorrection: boolean }): ReactElement {
  const { t } = useTranslation('reports');
  const texts = REPORT_TEXTS[useFormat().language];
  const describeLine = useDescribeLine();
  return (
    <Section title={isCorrection ? t('lines.changedTitle') : t('lines.title')}>
      <ExpandableList
        items={listNumberedLines(changes)}
        renderRow={({ line, sign, change }, index) => (
          <ListRow
            key={index}
            title={isCorrection ? `${texts[change]}: ${line.purpose}` : line.purpose}
            subtitle={describeLine(line, sign)}
          />
        )}
      />
    </Section>
  );
}

export function PrivateLineSection({ lines }: { lines: PrivateReportLine[] }): ReactElement | null {
  const { t } = useTranslation('reports');
  const { formatDayAndMonth, formatKm } = useFormat();
  if (lines.length === 0) return null;
  return (
    <Section title={t('lines.privateTitle')} footnote={t('lines.privateHint')}>
      <ExpandableList
        items={lines}
        renderRow={({ tripId, date, distanceKm }) => (
          <ListRow key={tripId} title={formatDayAndMonth(date)} value={formatKm(distanceKm)} />
        )}
      />
    </Section>
  );
}
