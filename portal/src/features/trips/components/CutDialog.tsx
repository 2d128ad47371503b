import { Box, Group, Slider, Stack, Text } from '@mantine/core';
import { toInstant, toOsloTime } from '@veilogg/domain/format';
import type { TrackPoint, TripAggregate } from '@veilogg/domain/records';
import {
  type CutPoint,
  getDefaultCutIndex,
  listCutPoints,
  listCutSteps,
  splitTrip,
  trimTrip,
} from '@veilogg/domain/trips';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { Dialog } from '../../../components/ui/Dialog';
import { DialogActions } from '../../../components/ui/DialogActions';
import { showSuccessToast } from '../../../components/ui/toast';
import { useFormat, useLanguage } from '../../../i18n/use-format';
import { createId } from '../../../platform/create-id';
import { useAccount } from '../../account/hooks/use-account';
import { RouteMap } from '../../map/components/RouteMap';
import { useCommit } from '../../sync/hooks/use-commit';
import { geocodeChanges } from '../services/trip.service';
import { ReportedEditNotice } from './ReportedEditNotice';

const CUT_RULES = { split: splitTrip, trim: trimTrip };

export interface CutTarget {
  mode: keyof typeof CUT_RULES;
  aggregate: TripAggregate;
  points: TrackPoint[];
}

function Figure({
  label,
  value,
  align,
}: {
  label: string;
  value: string;
  align: 'left' | 'center' | 'right';
}): ReactElement {
  return (
    <Box ta={align}>
      <Text size="xs" c="dimmed" truncate>
        {label}
      </Text>
      <Text fw={700}>{value}</Text>
    </Box>
  );
}

export function CutDialog({ mode, aggregate, points, onClose }: CutTarget & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const { formatKm } = useFormat();
  const { favourites, rateTables } = useAccount();
  const { prepareAndCommit } = useCommit();
  const [steps] = useState(() => listCutSteps(listCutPoints(aggregate, points)));
  const [stepIndex, setStepIndex] = useState(() => getDefaultCutIndex(steps));
  const step = steps[stepIndex];

  function cutTrip(cut: CutPoint): void {
    const changeSet = CUT_RULES[mode]({ aggregate, points, cut, favourites, rateTables, createId });
    prepareAndCommit(
      () => geocodeChanges(changeSet, language),
      () => showSuccessToast(t(`cut.${mode}.done`)),
    );
    onClose();
  }

  return (
    <Dialog title={t(`cut.${mode}.title`)} widthPx={520} onClose={onClose}>
      {step ? (
        <Stack>
          <Text size="sm" c="dimmed">
            {t(`cut.${mode}.description`)}
          </Text>
          <RouteMap points={points} markers={[step.point]} />
          <Slider
            thumbLabel={t('cut.position')}
            label={null}
            max={steps.length - 1}
            value={stepIndex}
            onChange={setStepIndex}
          />
          <Group grow aria-live="polite">
            <Figure align="left" label={t(`cut.${mode}.first`)} value={formatKm(step.first.distanceKm)} />
            <Figure
              align="center"
              label={step.visit?.address || t('cut.time')}
              value={toOsloTime(toInstant(step.point.timestampMs))}
            />
            <Figure align="right" label={t(`cut.${mode}.second`)} value={formatKm(step.second.distanceKm)} />
          </Group>
          <ReportedEditNotice trip={aggregate.trip} />
          <DialogActions confirmLabel={t(`cut.${mode}.confirm`)} onConfirm={() => cutTrip(step)} onCancel={onClose} />
        </Stack>
      ) : (
        <Banner tone="info">{t('cut.tooShort')}</Banner>
      )}
    </Dialog>
  );
}
