import type { CalendarDate } from '@veilogg/domain/records';
import type { ScreenComponents } from '../../navigation/navigation.types';
import { CopyTripScreen } from './screens/CopyTripScreen';
import { CutTripScreen } from './screens/CutTripScreen';
import { ManualTripScreen } from './screens/ManualTripScreen';
import { TripDetailScreen } from './screens/TripDetailScreen';
import type { CutMode } from './services/cut-trip.service';

export type TripsParamList = {
  TripDetail: { tripId: string };
  /** `date` defaults to today. */
  ManualTrip: { date?: CalendarDate } | undefined;
  CopyTrip: { tripId: string; mode: 'repeat' | 'return' };
  CutTrip: { tripId: string; mode: CutMode };
};

export const TRIPS_SCREENS: ScreenComponents<TripsParamList> = {
  TripDetail: TripDetailScreen,
  ManualTrip: ManualTripScreen,
  CopyTrip: CopyTripScreen,
  CutTrip: CutTripScreen,
};
