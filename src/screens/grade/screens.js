import GradeHistoryScreen from './GradeHistoryScreen';
import GradeResultScreen from './GradeResultScreen';

export const GRADE_SCREENS = {
  GradeHistory: GradeHistoryScreen,
  GradeResult: GradeResultScreen,
};
