import { Box, Text, VisuallyHidden } from '@mantine/core';
import type { ReportLine } from '@veilogg/domain/records';
import { computeLineTotal, REPORT_TEXTS } from '@veilogg/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TableCard } from '../../../components/ui/Section';
import { useFormat, useLanguage } from '../../../i18n/use-format';
import { RouteLink, RouteText } from '../../logbook/components/RouteLink';
import { StartTime } from '../../logbook/components/StartTime';

interface LineRow {
  line: ReportLine;
  firstCell: ReactNode;
  /** For a line that is left out or reversed. */
  isStruckOut: boolean;
}

interface LineTableProps {
  title: string;
  description?: string;
  firstColumnLabel: string;
  rows: LineRow[];
  canOpenTrips?: boolean;
}

export function LineTable({ title, description, firstColumnLabel, rows, canOpenTrips }: LineTableProps): ReactElement {
  const { t } = useTranslation('trips');
  const { columns, total } = REPORT_TEXTS[useLanguage()];
  const { formatDecimal } = useFormat();
  return (
    <TableCard title={title} description={description}>
      <thead>
        <tr>
          <th>
            <VisuallyHidden>{firstColumnLabel}</VisuallyHidden>
          </th>
          <th>{columns.date}</th>
          <Box component="th" w="42%">
            {columns.route}
          </Box>
          <Box component="th" w="28%">
            {columns.purpose}
          </Box>
          <th data-numeric>{columns.km}</th>
          <th data-numeric>{total}</th>
        </tr>
      </thead>
      <tbody>
        {rows.map(({ line, firstCell, isStruckOut }, index) => (
          <tr key={index} data-struck-out={isStruckOut}>
            <td>{firstCell}</td>
            <td>
              <StartTime startedAt={line.startedAt} />
            </td>
            <td data-truncate>
              {canOpenTrips ? <RouteLink trip={{ ...line, id: line.tripId }} /> : <RouteText {...line} />}
            </td>
            <td data-truncate title={line.purpose}>
              {line.purpose}
              {line.passengerNames.length > 0 && (
                <Text size="xs" c="dimmed" truncate>
                  {t('passengers.summary', { names: line.passengerNames.join(', ') })}
                </Text>
              )}
            </td>
            <td data-numeric>{formatDecimal(line.distanceKm, 1)}</td>
            <Box component="td" data-numeric fw={700}>
              {formatDecimal(computeLineTotal(line), 2)}
            </Box>
          </tr>
        ))}
      </tbody>
    </TableCard>
  );
}
