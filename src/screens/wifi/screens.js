import AccessPointScreen from './AccessPointScreen';
import PastSurveyScreen from './PastSurveyScreen';
import PastSurveysScreen from './PastSurveysScreen';
import WifiChannelScreen from './WifiChannelScreen';

export const WIFI_SCREENS = {
  AccessPoint: AccessPointScreen,
  PastSurvey: PastSurveyScreen,
  PastSurveys: PastSurveysScreen,
  WifiChannel: WifiChannelScreen,
};
