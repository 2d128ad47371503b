import { Button, Checkbox, Text } from '@mantine/core';
import { computeLogbookTotals } from '@veilogg/domain/allowance';
import type { Trip } from '@veilogg/domain/records';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { TripStateBadge } from '../../trips/components/TripStateBadge';
import { TRIP_TYPE_ICONS } from '../../trips/trip-icons';
import type { InlineEdits, PendingEdit } from '../hooks/use-inline-edits';
import { type Logbook, selectAggregate } from '../services/logbook.service';
import { ExpensesCell } from './ExpensesCell';
import { PurposeCell } from './PurposeCell';
import { RouteLink } from './RouteLink';
import { StartTime } from './StartTime';
import classes from './TripTable.module.css';

interface TripRowProps extends Pick<InlineEdits, 'saveEdit' | 'discardEdit'> {
  trip: Trip;
  logbook: Logbook;
  pendingEdit: PendingEdit | undefined;
  isOpen: boolean;
  isSelected: boolean;
  onToggle: (trip: Trip, isRange: boolean) => void;
  onEditSelection: () => void;
}

/** Memoised, so that selecting or editing one row does not render the whole month. */
export const TripRow = memo(function TripRow(props: TripRowProps): ReactElement {
  const { trip, logbook, pendingEdit, isOpen, isSelected, saveEdit, discardEdit, onToggle, onEditSelection } = props;
  const { t } = useTranslation(['logbook', 'trips', 'common']);
  const { formatDayAndTime, formatDecimal } = useFormat();
  const aggregate = selectAggregate(logbook, trip);
  const { type, purpose } = { ...trip, ...pendingEdit?.edit };
  const { totalNok } = computeLogbookTotals([trip], aggregate.expenses);
  const start = formatDayAndTime(trip.startedAt);
  const TypeIcon = TRIP_TYPE_ICONS[type];

  return (
    <tr data-highlighted={isOpen || isSelected}>
      <td>
        <Checkbox
          size="xs"
          aria-label={t('row.select', { start })}
          checked={isSelected}
          onChange={({ nativeEvent }) => onToggle(trip, nativeEvent instanceof MouseEvent && nativeEvent.shiftKey)}
          onKeyDown={(event) => event.key === 'Enter' && isSelected && onEditSelection()}
        />
      </td>
      <td>
        <StartTime startedAt={trip.startedAt} />
      </td>
      <td data-truncate>
        <RouteLink trip={trip} />
      </td>
      <td>
        <button
          className={classes.type}
          data-tone={type === 'work' ? 'info' : 'neutral'}
          aria-label={t(`row.toggleType.${type}`)}
          onClick={() => saveEdit(trip, { type: type === 'work' ? 'private' : 'work' })}
        >
          <TypeIcon size={15} aria-hidden />
          <span data-optional>{t(`trips:types.${type}`)}</span>
        </button>
      </td>
      <td>
        <PurposeCell
          label={t('row.purpose', { start })}
          placeholder={type === 'work' ? t('row.addPurpose') : undefined}
          purpose={purpose}
          issue={pendingEdit?.issue}
          onSave={(text) => saveEdit(trip, { purpose: text })}
          onDiscard={() => discardEdit(trip)}
        />
      </td>
      <td data-numeric>{formatDecimal(trip.distanceKm, 1)}</td>
      <td data-numeric data-optional>
        {trip.type === 'work' && <ExpensesCell {...aggregate} />}
      </td>
      <td data-numeric>
        <Text span inherit fw={totalNok > 0 ? 700 : undefined} c={totalNok > 0 ? undefined : 'dimmed'}>
          {formatDecimal(totalNok, 2)}
        </Text>
      </td>
      <td>
        {pendingEdit?.hasFailed ? (
          <Button size="compact-xs" variant="light" color="red" onClick={() => saveEdit(trip, {})}>
            {t('common:retry')}
          </Button>
        ) : (
          <TripStateBadge trip={trip} />
        )}
      </td>
    </tr>
  );
});
