import ExposureHistoryScreen from './ExposureHistoryScreen';
import ExposureResultScreen from './ExposureResultScreen';
import ExposureScreen from './ExposureScreen';

export const EXPOSURE_SCREENS = {
  Exposure: ExposureScreen,
  ExposureHistory: ExposureHistoryScreen,
  ExposureResult: ExposureResultScreen,
};
