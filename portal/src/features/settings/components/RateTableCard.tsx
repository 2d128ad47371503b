import { formatDate } from '@veilogg/domain/format';
import type { Rate } from '@veilogg/domain/records';
import { sortRatesLatestFirst } from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TableCard } from '../../../components/ui/Section';
import { useFormat } from '../../../i18n/use-format';

const COLUMNS = ['perKmNok', 'taxFreePerKmNok', 'passengerPerKmNok', 'trailerPerKmNok', 'forestRoadPerKmNok'] as const;

export function RateTableCard({ rates }: { rates: Rate[] }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'rates' });
  const { formatDecimal } = useFormat();
  return (
    <TableCard title={t('table')} description={t('tableHint')}>
      <thead>
        <tr>
          <th>{t('validFrom')}</th>
          {COLUMNS.map((column) => (
            <th key={column} data-numeric>
              {t(`columns.${column}`)}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {sortRatesLatestFirst(rates).map((rate) => (
          <tr key={rate.id}>
            <td>{formatDate(rate.validFrom)}</td>
            {COLUMNS.map((column) => (
              <td key={column} data-numeric>
                {formatDecimal(rate[column], 2)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </TableCard>
  );
}
