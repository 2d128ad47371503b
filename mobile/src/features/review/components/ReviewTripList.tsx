import { useNavigation } from '@react-navigation/native';
import type { AnsweredGroup } from '@veilogg/domain/proposals';
import { describePriceHint } from '@veilogg/domain/suggestions';
import type { ReactElement } from 'react';
import { ListCard, ListRow } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';

/** Each row opens Trip detail, where one trip can be given other details than its group. */
export function ReviewTripList({ group }: { group: AnsweredGroup }): ReactElement {
  const navigation = useNavigation();
  const { language, formatDayAndTime, formatKm } = useFormat();
  return (
    <ListCard>
      {group.items.map(({ trip, proposedExpenses }) => {
        const expenseLines = proposedExpenses.map(
          ({ suggestion, price }) => `${suggestion.label}: ${describePriceHint(price, language)}`,
        );
        return (
          <ListRow
            key={trip.id}
            title={formatDayAndTime(trip.startedAt)}
            subtitle={group.answer.type === 'work' ? expenseLines.join('\n') : undefined}
            value={formatKm(trip.distanceKm)}
            onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
          />
        );
      })}
    </ListCard>
  );
}
