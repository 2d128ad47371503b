import type { CalendarMonth } from '@veilogg/domain/records';
import type { ScreenComponents } from '../../navigation/navigation.types';
import { ReviewScreen } from './screens/ReviewScreen';

export type ReviewParamList = { Review: { month: CalendarMonth } };

export const REVIEW_SCREENS: ScreenComponents<ReviewParamList> = { Review: ReviewScreen };
