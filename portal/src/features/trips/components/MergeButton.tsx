import { Button, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { TripAggregate } from '@veilogg/domain/records';
import { combineTrips, describeMergeBlocker, findMergeBlocker, formatRoute } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { Dialog } from '../../../components/ui/Dialog';
import { DialogActions } from '../../../components/ui/DialogActions';
import { showSuccessToast } from '../../../components/ui/toast';
import { useFormat, useLanguage } from '../../../i18n/use-format';
import { useAccount } from '../../account/hooks/use-account';
import { useCommit } from '../../sync/hooks/use-commit';
import { useTripPanel } from '../hooks/use-trip-panel';
import { prepareMerge } from '../services/trip.service';
import { ReportedEditNotice } from './ReportedEditNotice';

interface MergeButtonProps {
  first: TripAggregate;
  second: TripAggregate;
  onMerged: () => void;
}

export function MergeButton({ first, second, onMerged }: MergeButtonProps): ReactElement {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const { formatKm } = useFormat();
  const { rateTables } = useAccount();
  const { prepareAndCommit, isCommitting } = useCommit();
  const { openTripId, closePanel } = useTripPanel();
  const [isOpen, { open, close }] = useDisclosure();
  const blocker = findMergeBlocker(first.trip, second.trip);
  const mergedTrip = combineTrips(first.trip, second.trip);

  function commitMerge(): void {
    close();
    prepareAndCommit(
      () => prepareMerge(first, second, rateTables),
      () => {
        showSuccessToast(t('merge.done'));
        if (openTripId === first.trip.id || openTripId === second.trip.id) closePanel();
        onMerged();
      },
    );
  }

  return (
    <>
      <Button variant="default" size="xs" loading={isCommitting} onClick={open}>
        {t('merge.confirm')}
      </Button>
      {isOpen && (
        <Dialog title={t(blocker ? 'merge.blockedTitle' : 'merge.title')} onClose={close}>
          {blocker ? (
            <Banner tone="warning">{describeMergeBlocker(blocker, language)}</Banner>
          ) : (
            <Stack>
              <Text size="sm">
                {t('merge.description', {
                  route: formatRoute(mergedTrip, language),
                  distance: formatKm(mergedTrip.distanceKm),
                })}
              </Text>
              <ReportedEditNotice trip={first.trip} />
              <DialogActions confirmLabel={t('merge.confirm')} onConfirm={commitMerge} onCancel={close} />
            </Stack>
          )}
        </Dialog>
      )}
    </>
  );
}
