import { normaliseLine } from '../format';
import { type Favourite, UNSAVED } from '../records';
import type { FormResult } from '../settings';
import { validateFavourite } from '../validation';

/** The coordinates are null for a typed address. */
export type Place = Pick<Favourite, 'address' | 'lat' | 'lng'>;

export interface FavouriteFormValues extends Pick<Favourite, 'name' | 'kind' | 'defaultPurpose'> {
  place: Place;
}

/** Returns the unsaved favourite that the editor opens with. */
export function createFavourite(id: string, initialValues: Partial<FavouriteFormValues> = {}): Favourite {
  const { name = '', kind = 'customer', defaultPurpose = '', place } = initialValues;
  const { address = '', lat = null, lng = null } = place ?? {};
  return { id, updatedAt: UNSAVED, name, kind, address, lat, lng, defaultPurpose };
}

export function toFavouriteFormValues({
  name,
  kind,
  address,
  lat,
  lng,
  defaultPurpose,
}: Favourite): FavouriteFormValues {
  return { name, kind, place: { address, lat, lng }, defaultPurpose };
}

export function applyFavouriteForm(favourite: Favourite, values: FavouriteFormValues): FormResult<Favourite> {
  const record: Favourite = {
    ...favourite,
    name: normaliseLine(values.name),
    kind: values.kind,
    address: normaliseLine(values.place.address),
    lat: values.place.lat,
    lng: values.place.lng,
    defaultPurpose: normaliseLine(values.defaultPurpose),
  };
  const issues = validateFavourite(record).map((issue) =>
    issue.field === 'address' ? { ...issue, field: 'place' } : issue,
  );
  return { record, issues };
}
