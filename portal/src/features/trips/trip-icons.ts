import type { TripType } from '@veilogg/domain/records';
import type { IconType } from 'react-icons';
import { IoBriefcaseOutline, IoHomeOutline } from 'react-icons/io5';

export const TRIP_TYPE_ICONS: Record<TripType, IconType> = { work: IoBriefcaseOutline, private: IoHomeOutline };
