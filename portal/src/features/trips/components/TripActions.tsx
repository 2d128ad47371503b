import { Button, Menu } from '@mantine/core';
import { createFavourite } from '@veilogg/domain/favourites';
import type { Favourite, TripAggregate } from '@veilogg/domain/records';
import { createRepeatedTrip, createReturnTrip, getEndPlace } from '@veilogg/domain/trips';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoChevronUp,
  IoCopyOutline,
  IoCutOutline,
  IoGitBranchOutline,
  IoReturnDownBack,
  IoStarOutline,
} from 'react-icons/io5';
import { getNow } from '../../../api/server-clock';
import { createId } from '../../../platform/create-id';
import { FavouriteDialog } from '../../favourites/components/FavouriteDialog';
import { useDeleteTrips } from '../hooks/use-delete-trips';
import { useTrack } from '../hooks/use-track';
import { useTripPanel } from '../hooks/use-trip-panel';
import { CutDialog, type CutTarget } from './CutDialog';

export function TripActions({
  aggregate,
  hasUnsavedEdits,
}: {
  aggregate: TripAggregate;
  hasUnsavedEdits: boolean;
}): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const { trip } = aggregate;
  const { data: points = [] } = useTrack(trip);
  const { openUnsavedTrip } = useTripPanel();
  const deleteTrips = useDeleteTrips();
  const [cutTarget, setCutTarget] = useState<CutTarget | null>(null);
  const [newFavourite, setNewFavourite] = useState<Favourite | null>(null);
  const canCut = points.length > 0 && !hasUnsavedEdits;

  function addFavourite(): void {
    setNewFavourite(createFavourite(createId(), { place: getEndPlace(trip), defaultPurpose: trip.purpose }));
  }

  return (
    <>
      <Menu position="top-start">
        <Menu.Target>
          <Button variant="default" rightSection={<IoChevronUp aria-hidden />}>
            {t('actions.more')}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            leftSection={<IoCopyOutline />}
            onClick={() => openUnsavedTrip(createRepeatedTrip(trip, { id: createId(), now: getNow() }))}
          >
            {t('actions.repeat')}
          </Menu.Item>
          <Menu.Item
            leftSection={<IoReturnDownBack />}
            onClick={() => openUnsavedTrip(createReturnTrip(trip, { id: createId() }))}
          >
            {t('actions.addReturn')}
          </Menu.Item>
          <Menu.Item leftSection={<IoStarOutline />} onClick={addFavourite}>
            {t('actions.addFavourite')}
          </Menu.Item>
          <Menu.Divider />
          {hasUnsavedEdits && <Menu.Label>{t('actions.saveFirst')}</Menu.Label>}
          <Menu.Item
            leftSection={<IoGitBranchOutline />}
            disabled={!canCut}
            onClick={() => setCutTarget({ mode: 'split', aggregate, points })}
          >
            {t('cut.split.title')}
          </Menu.Item>
          <Menu.Item
            leftSection={<IoCutOutline />}
            disabled={!canCut}
            onClick={() => setCutTarget({ mode: 'trim', aggregate, points })}
          >
            {t('cut.trim.title')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      <Button variant="subtle" color="red" onClick={() => deleteTrips([trip])}>
        {t('common:delete')}
      </Button>
      {cutTarget && <CutDialog {...cutTarget} onClose={() => setCutTarget(null)} />}
      {newFavourite && <FavouriteDialog favourite={newFavourite} onClose={() => setNewFavourite(null)} />}
    </>
  );
}
