import { useNavigation } from '@react-navigation/native';
import { sumKm, sumNok } from '@veilogg/domain/allowance';
import { capitaliseFirstLetter, getMonthName, getMonthPeriod } from '@veilogg/domain/format';
import type { YearOverview } from '@veilogg/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FigureColumns,
  ListCard,
  ListRow,
  PeriodSwitcher,
  QueryView,
  Screen,
  SegmentedControl,
  SummaryCard,
} from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import type { ScreenProps, StackNavigation } from '../../../navigation/navigation.types';
import { type Series, YearChart } from '../components/YearChart';
import { useYearOverview } from '../hooks/use-report-queries';

const METRICS = ['amount', 'distance'] as const;
type Metric = (typeof METRICS)[number];

const SERIES: Record<Metric, Series[]> = {
  amount: [
    { key: 'claimedNok', color: 'primary' },
    { key: 'unclaimedNok', color: 'outline' },
  ],
  distance: [
    { key: 'workKm', color: 'primary' },
    { key: 'privateKm', color: 'outline' },
  ],
};

function YearFigures({ overview, metric }: { overview: YearOverview; metric: Metric }): ReactElement {
  const { t } = useTranslation('reports');
  const { language, formatKm, formatNok } = useFormat();
  const navigation = useNavigation<StackNavigation>();
  const series = SERIES[metric];
  const formatValue = metric === 'amount' ? formatNok : formatKm;
  const sumValues = metric === 'amount' ? sumNok : sumKm;
  const drivenMonths = overview.months.filter(({ workKm, privateKm }) => workKm + privateKm > 0);
  if (drivenMonths.length === 0) return <EmptyState icon="bar-chart-outline" message={t('year.empty')} />;

  return (
    <>
      <SummaryCard
        label={t(`year.totals.${metric}`)}
        value={formatValue(sumValues(series.map(({ key }) => overview[key])))}
      >
        <FigureColumns
          figures={series.map(({ key }) => ({ label: t(`year.${key}`), value: formatValue(overview[key]) }))}
        />
      </SummaryCard>
      <YearChart months={overview.months} series={series} />
      <ListCard>
        {drivenMonths.map(({ month, ...figures }) => (
          <ListRow
            key={month}
            title={capitaliseFirstLetter(getMonthName(month, language))}
            subtitle={series
              .filter(({ key }) => figures[key] > 0)
              .map(({ key }) => `${t(`year.${key}`)} ${formatValue(figures[key])}`)
              .join(' · ')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Reports', params: { period: getMonthPeriod(month) } })}
          />
        ))}
      </ListCard>
    </>
  );
}

export function ReportYearScreen({ route, navigation }: ScreenProps<'ReportYear'>): ReactElement {
  const { t } = useTranslation('reports');
  const { year } = route.params;
  const [metric, setMetric] = useState<Metric>('amount');
  return (
    <Screen title={t('year.title')}>
      <PeriodSwitcher
        title={String(year)}
        previousLabel={t('year.previous')}
        nextLabel={t('year.next')}
        onStep={(step) => navigation.setParams({ year: year + step })}
      />
      <SegmentedControl
        label={t('year.metric')}
        options={METRICS.map((value) => ({ value, label: t(`year.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <QueryView query={useYearOverview(year)}>
        {(overview) => <YearFigures overview={overview} metric={metric} />}
      </QueryView>
    </Screen>
  );
}
