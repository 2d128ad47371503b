import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { toOsloMonth } from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';
import type { LogbookFilter } from '@veilogg/domain/trips';
import type { TabParamList } from '../../../navigation/root-stack';
import { getNow } from '../../../platform/clock/get-now';
import { usePreference } from '../../../preferences/use-preference';
import { useServices } from '../../../providers/services-context';

export interface LogbookView {
  currentMonth: CalendarMonth;
  month: CalendarMonth;
  filter: LogbookFilter;
  setMonth: (month: CalendarMonth) => void;
  setFilter: (filter: LogbookFilter) => void;
}

/** The month and filter are route parameters, so that other screens can link to them. A chosen filter is remembered. */
export function useLogbookView(): LogbookView {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Logbook'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Logbook'>>();
  const [rememberedFilter, rememberFilter] = usePreference('logbookFilter');
  const currentMonth = toOsloMonth(getNow(useServices().clock));
  return {
    currentMonth,
    month: params?.month ?? currentMonth,
    filter: params?.filter ?? rememberedFilter,
    setMonth: (month) => navigation.setParams({ month }),
    setFilter: (filter) => {
      navigation.setParams({ filter });
      rememberFilter(filter);
    },
  };
}
