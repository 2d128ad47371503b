import { type RouteProp, useRoute } from '@react-navigation/native';
import type { CalendarMonth } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../components/ui';
import type { TabParamList } from '../../../navigation/root-stack';
import { ClaimBuilder } from '../components/ClaimBuilder';
import { type PeriodSelection, selectMonth, selectPeriod } from '../components/PeriodPicker';
import { useMonthToReport, usePeriodSource } from '../hooks/use-report-queries';

function PeriodReports({ defaultMonth }: { defaultMonth: CalendarMonth }): ReactElement {
  const { t } = useTranslation('reports');
  const { params } = useRoute<RouteProp<TabParamList, 'Reports'>>();
  // The driver's choice holds until another screen navigates here, which gives a new `params` object.
  const [choice, setChoice] = useState<{ selection: PeriodSelection; params: typeof params }>();
  const initialSelection = params ? selectPeriod(params.period) : selectMonth(defaultMonth);
  const selection = choice && choice.params === params ? choice.selection : initialSelection;
  const query = usePeriodSource(selection.period);
  return (
    <QueryScreen title={t('title')} query={query}>
      {(periodSource) => (
        <ClaimBuilder
          periodSource={periodSource}
          selection={selection}
          onSelect={(newSelection) => setChoice({ selection: newSelection, params })}
        />
      )}
    </QueryScreen>
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <QueryScreen title={t('title')} query={useMonthToReport()}>
      {(month) => <PeriodReports defaultMonth={month} />}
    </QueryScreen>
  );
}
