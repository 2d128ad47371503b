import { toInstant, toOsloTime } from '@veilogg/domain/format';
import type { TrackPoint, TripAggregate } from '@veilogg/domain/records';
import { getDefaultCutIndex, listCutPoints, listCutSteps, listLaterExpenses } from '@veilogg/domain/trips';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RouteMap } from '../../../../components/map/RouteMap';
import { AppText, Button, Card, EmptyState, Row, Screen } from '../../../../components/ui';
import { useCutTrip } from '../../hooks/use-cut-trip';
import type { CutMode } from '../../services/cut-trip.service';
import { CutPartCard } from './CutPartCard';
import { CutSlider, VisitChips } from './CutSlider';
import { MovedExpensePicker } from './MovedExpensePicker';

interface CutEditorProps {
  aggregate: TripAggregate;
  points: TrackPoint[];
  mode: CutMode;
}

export function CutEditor({ aggregate, points, mode }: CutEditorProps): ReactElement {
  const { t } = useTranslation('trips');
  const { mutate: cutTrip, isPending } = useCutTrip(aggregate.trip, mode);
  const steps = useMemo(() => listCutSteps(listCutPoints(aggregate, points)), [aggregate, points]);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const [movedExpenseIds, setMovedExpenseIds] = useState<string[]>([]);
  const stepIndex = Math.min(chosenIndex ?? getDefaultCutIndex(steps), steps.length - 1);
  const cut = steps[stepIndex];

  if (!cut) {
    return (
      <Screen title={t(`${mode}.title`)}>
        <EmptyState icon="cut-outline" message={t('cut.tooShort')} />
      </Screen>
    );
  }

  const laterExpenseCount = listLaterExpenses({ aggregate, cut, movedExpenseIds }).length;
  return (
    <Screen
      title={t(`${mode}.title`)}
      footer={
        <Button label={t(`${mode}.submit`)} isLoading={isPending} onPress={() => cutTrip({ cut, movedExpenseIds })} />
      }
    >
      <RouteMap points={points} markers={[{ ...cut.point, kind: 'current' }]} style={styles.map} />
      <Row isWrapping align="stretch">
        <CutPartCard
          label={t(`${mode}.firstPart`)}
          distanceKm={cut.first.distanceKm}
          expenseCount={aggregate.expenses.length - laterExpenseCount}
        />
        <CutPartCard
          label={t(`${mode}.secondPart`)}
          distanceKm={cut.second.distanceKm}
          expenseCount={laterExpenseCount}
          isRemoved={mode === 'trim'}
        />
      </Row>
      <Card>
        <AppText variant="strong" align="center">
          {t(`${mode}.time`, { time: toOsloTime(toInstant(cut.point.timestampMs)) })}
        </AppText>
        <CutSlider steps={steps} stepIndex={stepIndex} onChange={setChosenIndex} />
        <VisitChips steps={steps} stepIndex={stepIndex} onChange={setChosenIndex} />
      </Card>
      {mode === 'split' && (
        <MovedExpensePicker expenses={aggregate.expenses} movedIds={movedExpenseIds} onChange={setMovedExpenseIds} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1 },
});
