import type { TripType } from '@veilogg/domain/records';
import type { IconName } from '../../../components/ui';

export const TRIP_TYPE_ICONS: Record<TripType, IconName> = { work: 'briefcase-outline', private: 'person-outline' };
