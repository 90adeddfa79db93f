import AppHeader from '../../components/AppHeader';
import HeaderTabs from '../../components/HeaderTabs';
import Screen from '../../components/Screen';
import {useGetSurveyQuery} from '../../store/wifiQueries';
import TrustedTab from '../evilTwin/TrustedTab';
import LiveSurvey, {canShowSurvey} from './LiveSurvey';
import {SURVEY_TABS} from './surveyTabs';
import {useListOptions} from './useListOptions';
import {useRepeatedWifiScan} from './useRepeatedWifiScan';

const TABS = [...SURVEY_TABS, {value: 'trusted', label: 'Trusted'}];

const WifiScreen = ({navigation, route}) => {
  const tab = route.params?.tab ?? 'networks';
  const scan = useRepeatedWifiScan();
  const surveyQuery = useGetSurveyQuery();
  const listOptions = useListOptions();

  const actions = [];
  if (tab === 'networks' && canShowSurvey(surveyQuery.data, scan.obstacle)) {
    actions.push(...listOptions.headerActions);
  }
  if (tab !== 'trusted' && scan.obstacle === null) {
    actions.push({
      icon: 'refresh',
      label: 'Scan again',
      disabled: scan.isScanning,
      onPress: scan.scanNow,
    });
  }

  return (
    <Screen>
      <AppHeader
        title="Wi-Fi Survey"
        actions={actions}
        tabs={
          <HeaderTabs
            options={TABS}
            value={tab}
            onChange={value => navigation.setParams({tab: value})}
          />
        }
      />
      {tab === 'trusted' ? (
        <TrustedTab />
      ) : (
        <LiveSurvey
          tab={tab}
          scan={scan}
          surveyQuery={surveyQuery}
          listOptions={listOptions}
        />
      )}
      {listOptions.sortSheet}
    </Screen>
  );
};

export default WifiScreen;
