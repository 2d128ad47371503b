import { resolveRate } from '@veilogg/domain/allowance';
import { formatDate } from '@veilogg/domain/format';
import type { AgreedRate } from '@veilogg/domain/records';
import { createAgreedRate, sortRatesLatestFirst, splitRateByTax } from '@veilogg/domain/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCashOutline } from 'react-icons/io5';
import { getToday } from '../../../api/server-clock';
import { AddButton } from '../../../components/ui/AddButton';
import { List, ListRow } from '../../../components/ui/List';
import { SectionCard } from '../../../components/ui/Section';
import { SummaryCard } from '../../../components/ui/SummaryCard';
import { useFormat } from '../../../i18n/use-format';
import { createId } from '../../../platform/create-id';
import { useAccount } from '../../account/hooks/use-account';
import { RecordActions } from '../../sync/components/RecordActions';
import { AgreedRateDialog } from './AgreedRateDialog';
import { RateTableCard } from './RateTableCard';

export function RatesSection(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'rates' });
  const { formatNok } = useFormat();
  const { rateTables } = useAccount();
  const [openRate, setOpenRate] = useState<AgreedRate | null>(null);
  const currentRate = resolveRate(rateTables, getToday());
  const { taxFreeNok, taxableNok } = splitRateByTax(currentRate.perKmNok, currentRate.taxFreePerKmNok);
  const addButton = (
    <AddButton onClick={() => setOpenRate(createAgreedRate(createId(), getToday(), rateTables))}>{t('add')}</AddButton>
  );

  return (
    <>
      <SummaryCard
        mainFigure={{ label: t('current'), value: formatNok(currentRate.perKmNok) }}
        figures={[
          { label: t('taxFree'), value: formatNok(taxFreeNok) },
          { label: t('taxable'), value: formatNok(taxableNok) },
          { label: t('perPassenger'), value: formatNok(currentRate.passengerPerKmNok) },
        ]}
      />
      <SectionCard title={t('agreedRates')} description={t('agreedRatesHint')} action={addButton}>
        <List>
          {sortRatesLatestFirst(rateTables.agreedRates).map((rate) => (
            <ListRow
              key={rate.id}
              icon={IoCashOutline}
              title={t('perKm', { amount: formatNok(rate.perKmNok) })}
              description={t('details', {
                date: formatDate(rate.validFrom),
                amount: formatNok(rate.passengerPerKmNok),
              })}
            >
              <RecordActions
                name={t('name', { date: formatDate(rate.validFrom) })}
                deletion={{ deletions: [{ kind: 'agreedRate', id: rate.id }] }}
                deletionMessage={t('deletionMessage')}
                onEdit={() => setOpenRate(rate)}
              />
            </ListRow>
          ))}
        </List>
      </SectionCard>
      <RateTableCard rates={rateTables.rates} />
      {openRate && <AgreedRateDialog agreedRate={openRate} onClose={() => setOpenRate(null)} />}
    </>
  );
}
