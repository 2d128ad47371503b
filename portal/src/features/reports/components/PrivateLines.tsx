import type { PrivateReportLine } from '@veilogg/domain/records';
import { REPORT_TEXTS } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { TableCard } from '../../../components/ui/Section';
import { useFormat, useLanguage } from '../../../i18n/use-format';

export function PrivateLines({ lines }: { lines: PrivateReportLine[] }): ReactElement | null {
  const { columns, sections } = REPORT_TEXTS[useLanguage()];
  const { formatDayAndMonth, formatDecimal } = useFormat();
  if (lines.length === 0) return null;
  return (
    <TableCard title={sections.privateTrips}>
      <thead>
        <tr>
          <th>{columns.date}</th>
          <th data-numeric>{columns.km}</th>
        </tr>
      </thead>
      <tbody>
        {lines.map(({ tripId, date, distanceKm }) => (
          <tr key={tripId}>
            <td>{formatDayAndMonth(date)}</td>
            <td data-numeric>{formatDecimal(distanceKm, 1)}</td>
          </tr>
        ))}
      </tbody>
    </TableCard>
  );
}
