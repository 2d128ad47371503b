import type { Favourite } from '@veilogg/domain/records';
import type { IconName } from '../../components/ui';

export const FAVOURITE_ICONS: Record<Favourite['kind'], IconName> = {
  place: 'location-outline',
  customer: 'business-outline',
};
