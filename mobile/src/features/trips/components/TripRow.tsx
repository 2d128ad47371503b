import { computeLogbookTotals } from '@veilogg/domain/allowance';
import { toOsloDateTime, toOsloTime } from '@veilogg/domain/format';
import type { Expense, Trip } from '@veilogg/domain/records';
import { formatAddress, formatRoute, getTripStatus } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText, Badge, Column, IconTile, Row, Touchable, ValueRow } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { RADIUS, SPACING, useTheme } from '../../../theme';
import { TRIP_TYPE_ICONS } from './trip-type-icons';
import { TripStatusBadge } from './TripStatusBadge';

interface TripRowProps extends Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  trip: Trip;
  expenses?: Expense[];
  favouriteName?: string;
  /** The server rejected the trip or one of its records. */
  isFailed?: boolean;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

function TripIcon({ trip, isSelected }: Pick<TripRowProps, 'trip' | 'isSelected'>): ReactElement {
  if (isSelected === undefined)
    return <IconTile name={TRIP_TYPE_ICONS[trip.type]} tone={trip.type === 'work' ? 'info' : 'neutral'} />;
  return <IconTile name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} tone={isSelected ? 'info' : 'neutral'} />;
}

function PlaceLine({ time, address }: { time: string; address: string }): ReactElement {
  const { language } = useFormat();
  return (
    <Row gap="sm">
      <AppText variant="caption" color="secondary" style={styles.time}>
        {time}
      </AppText>
      <AppText variant="caption" numberOfLines={1}>
        {formatAddress(address, language)}
      </AppText>
    </Row>
  );
}

export function TripRow(props: TripRowProps): ReactElement {
  const { trip, expenses = [], favouriteName, isFailed, isSelected } = props;
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const { language, formatKm, formatNok, formatDayAndMonth } = useFormat();
  const start = toOsloDateTime(trip.startedAt);
  const status = getTripStatus(trip);
  const { expensesNok } = computeLogbookTotals([trip], expenses);
  const hasBlankAmount = trip.type === 'work' && expenses.some((expense) => expense.amountNok === null);

  const title = trip.purpose || t(`row.untitled.${trip.type}`);
  const details = [
    formatKm(trip.distanceKm),
    expensesNok > 0 && t('row.expenses', { amount: formatNok(expensesNok) }),
    favouriteName,
  ].filter(Boolean);
  const labelParts = [
    formatRoute(trip, language),
    `${formatDayAndMonth(start.date)} ${start.time}`,
    t(`type.${trip.type}`),
    trip.purpose,
    formatNok(trip.amountNok),
    ...details,
    t(`status.${status}`),
    hasBlankAmount && t('row.blankAmount'),
    isFailed && t('row.syncFailed'),
  ];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={props.accessibilityActions}
      onAccessibilityAction={props.onAccessibilityAction}
      onPress={props.onPress}
      onLongPress={props.onLongPress}
      style={[styles.row, { backgroundColor: colors.card, borderColor: isSelected ? colors.link : colors.border }]}
    >
      <TripIcon trip={trip} isSelected={isSelected} />
      <Column gap="xs" isFlexible>
        <ValueRow
          value={
            <AppText variant="strong" color={trip.type === 'work' ? 'text' : 'secondary'}>
              {formatNok(trip.amountNok)}
            </AppText>
          }
        >
          <AppText variant="strong" color={trip.purpose ? 'text' : 'secondary'} numberOfLines={2}>
            {title}
          </AppText>
        </ValueRow>
        <View>
          <PlaceLine time={start.time} address={trip.startAddress} />
          <PlaceLine time={toOsloTime(trip.endedAt)} address={trip.endAddress} />
        </View>
        <Row isWrapping gap="xs">
          <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.details}>
            {details.join(' · ')}
          </AppText>
          {status !== 'complete' && <TripStatusBadge status={status} />}
          {hasBlankAmount && <Badge label={t('row.blankAmount')} tone="warning" />}
          {isFailed && <Badge label={t('row.syncFailed')} tone="error" />}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
  time: { flexShrink: 0 },
  details: { flexGrow: 1 },
});
