import { formatDate } from '@veilogg/domain/format';
import type { Rate } from '@veilogg/domain/records';
import { splitRateByTax } from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, FigureColumns, FigureRow, SummaryCard } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';

export function CurrentRateCard({ rate }: { rate: Rate }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'rates' });
  const { formatNok } = useFormat();
  const { taxFreeNok, taxableNok } = splitRateByTax(rate.perKmNok, rate.taxFreePerKmNok);
  return (
    <SummaryCard label={t('current')} value={formatNok(rate.perKmNok)}>
      <FigureColumns
        figures={[
          { label: t('taxFree'), value: formatNok(taxFreeNok) },
          { label: t('taxable'), value: formatNok(taxableNok) },
          { label: t('perPassenger'), value: formatNok(rate.passengerPerKmNok) },
        ]}
      />
    </SummaryCard>
  );
}

export function RateTableCard({ rate }: { rate: Rate }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'rates' });
  const { formatNok } = useFormat();
  return (
    <Card>
      <AppText variant="strong">{t('fromDate', { date: formatDate(rate.validFrom) })}</AppText>
      <FigureRow label={t('perKm')} value={formatNok(rate.perKmNok)} />
      <FigureRow label={t('taxFreeLimit')} value={formatNok(rate.taxFreePerKmNok)} />
      <FigureRow label={t('passenger')} value={formatNok(rate.passengerPerKmNok)} />
      <FigureRow label={t('trailer')} value={formatNok(rate.trailerPerKmNok)} />
      <FigureRow label={t('forestRoad')} value={formatNok(rate.forestRoadPerKmNok)} />
    </Card>
  );
}
