import { resolveRate } from '@veilogg/domain/allowance';
import { formatDate } from '@veilogg/domain/format';
import { sortRatesLatestFirst } from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, QueryView, Screen, Section } from '../../../components/ui';
import { useRateTables } from '../../../database/hooks/use-records';
import { useFormat } from '../../../i18n/use-format';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { CurrentRateCard, RateTableCard } from '../components/RateCards';
import { HelpArticleRow } from '../components/HelpArticleRow';
import { useToday } from '../hooks/use-today';

export function RatesScreen({ navigation }: ScreenProps<'Rates'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'rates' });
  const { formatNok } = useFormat();
  const today = useToday();
  return (
    <Screen title={t('title')}>
      <QueryView query={useRateTables()}>
        {(rateTables) => (
          <>
            <CurrentRateCard rate={resolveRate(rateTables, today)} />
            <Section title={t('agreedRates')} footnote={t('agreedRatesHint')}>
              <ListCard>
                {sortRatesLatestFirst(rateTables.agreedRates).map(({ id, perKmNok, validFrom }) => (
                  <ListRow
                    key={id}
                    icon="cash-outline"
                    title={`${formatNok(perKmNok)}/km`}
                    subtitle={t('fromDate', { date: formatDate(validFrom) })}
                    onPress={() => navigation.navigate('AgreedRateEditor', { agreedRateId: id })}
                  />
                ))}
                <ListRow icon="add" title={t('add')} onPress={() => navigation.navigate('AgreedRateEditor')} />
              </ListCard>
            </Section>
            <Section title={t('table')} footnote={t('tableHint')}>
              {sortRatesLatestFirst(rateTables.rates).map((rate) => (
                <RateTableCard key={rate.id} rate={rate} />
              ))}
            </Section>
            <ListCard>
              <HelpArticleRow articleId="taxFreePart" />
            </ListCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
