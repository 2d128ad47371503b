import type { Favourite } from '@veilogg/domain/records';
import { getPurposeForFavourite, type TripFormValues } from '@veilogg/domain/trips';
import { useFormContext } from 'react-hook-form';

/** Returns a function that sets the trip form's favourite, and its default purpose unless one is typed. */
export function useAttachFavourite(favourites: Favourite[]): (favouriteId: string | null) => void {
  const { getValues, setValue, formState } = useFormContext<TripFormValues>();
  return (favouriteId) => {
    const purpose = getPurposeForFavourite(getValues(), favouriteId, favourites);
    setValue('favouriteId', favouriteId);
    setValue('purpose', purpose, { shouldValidate: formState.isSubmitted });
  };
}
