import { Box } from '@mantine/core';
import type { AnsweredGroup } from '@veilogg/domain/proposals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable } from '../../../components/ui/DataTable';
import { useFormat } from '../../../i18n/use-format';
import { RouteLink } from '../../logbook/components/RouteLink';
import { StartTime } from '../../logbook/components/StartTime';

/** What confirming the group writes to each of its trips. */
export function GroupTrips({ group }: { group: AnsweredGroup }): ReactElement {
  const { t } = useTranslation(['logbook', 'review']);
  const { formatDecimal, formatNok } = useFormat();
  return (
    <DataTable aria-label={t('tableLabel')}>
      <thead>
        <tr>
          <th>{t('columns.date')}</th>
          <Box component="th" w="40%">
            {t('columns.route')}
          </Box>
          <Box component="th" w="35%">
            {t('review:proposedExpenses')}
          </Box>
          <th data-numeric>{t('columns.distance')}</th>
          <th data-numeric>{t('totals.allowance')}</th>
        </tr>
      </thead>
      <tbody>
        {group.confirmations.map(({ trip, createdExpenses }) => (
          <tr key={trip.id}>
            <td>
              <StartTime startedAt={trip.startedAt} />
            </td>
            <td data-truncate>
              <RouteLink trip={trip} />
            </td>
            <Box component="td" fz="xs" style={{ whiteSpace: 'normal' }}>
              {createdExpenses.map(({ id, note, amountNok }) => (
                <div key={id}>{`${note}: ${formatNok(amountNok ?? 0)}`}</div>
              ))}
            </Box>
            <td data-numeric>{formatDecimal(trip.distanceKm, 1)}</td>
            <td data-numeric>{formatDecimal(trip.amountNok, 2)}</td>
          </tr>
        ))}
      </tbody>
    </DataTable>
  );
}
