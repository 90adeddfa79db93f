import NewReportScreen from './NewReportScreen';
import ReportsScreen from './ReportsScreen';

export const REPORT_SCREENS = {
  Reports: ReportsScreen,
  NewReport: NewReportScreen,
};
