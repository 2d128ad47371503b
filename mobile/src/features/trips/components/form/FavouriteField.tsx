import { findNearestFavourite } from '@veilogg/domain/favourites';
import type { Favourite, Trip } from '@veilogg/domain/records';
import { findFavourite, getEndPlace, type TripFormValues } from '@veilogg/domain/trips';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonInput, Chip, Row } from '../../../../components/ui';
import { useRecords } from '../../../../database/hooks/use-records';
import { FavouritePickerSheet } from '../../../favourites/components/FavouritePickerSheet';
import { useAttachFavourite } from '../../hooks/use-attach-favourite';

export function FavouriteField({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const { setValue, formState } = useFormContext<TripFormValues>();
  const { data: favourites = [] } = useRecords('favourite');
  const attachFavourite = useAttachFavourite(favourites);
  const [isPicking, setIsPicking] = useState(false);
  const attachedFavourite = findFavourite(favourites, trip.favouriteId);
  const nearbyFavourite = findNearestFavourite(getEndPlace(trip), favourites);

  function selectFavourite(favourite: Favourite | null): void {
    setIsPicking(false);
    attachFavourite(favourite?.id ?? null);
    if (favourite && trip.gpsDistanceKm === null && trip.endAddress === '') {
      setValue(
        'end',
        { address: favourite.address, lat: favourite.lat, lng: favourite.lng },
        { shouldValidate: formState.isSubmitted },
      );
    }
  }

  return (
    <>
      <ButtonInput
        label={t('fields.favouriteId')}
        valueText={attachedFavourite?.name ?? t('form.none')}
        onPress={() => setIsPicking(true)}
      />
      {!attachedFavourite && nearbyFavourite && (
        <Row>
          <Chip
            icon="star-outline"
            label={t('form.attachFavourite', { name: nearbyFavourite.name })}
            onPress={() => selectFavourite(nearbyFavourite)}
          />
        </Row>
      )}
      {isPicking && (
        <FavouritePickerSheet
          selectedId={trip.favouriteId}
          onPick={selectFavourite}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
