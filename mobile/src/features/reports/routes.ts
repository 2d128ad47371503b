import type { ScreenComponents } from '../../navigation/navigation.types';
import { ReportCorrectionScreen } from './screens/ReportCorrectionScreen';
import { ReportDetailScreen } from './screens/ReportDetailScreen';
import { ReportYearScreen } from './screens/ReportYearScreen';

export type ReportsParamList = {
  ReportDetail: { reportId: string };
  /** `reportId` is the sent claim. */
  ReportCorrection: { reportId: string };
  ReportYear: { year: number };
};

export const REPORTS_SCREENS: ScreenComponents<ReportsParamList> = {
  ReportDetail: ReportDetailScreen,
  ReportCorrection: ReportCorrectionScreen,
  ReportYear: ReportYearScreen,
};
