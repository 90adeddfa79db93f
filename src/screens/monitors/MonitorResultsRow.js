import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';

const RESULT_SCREENS = {
  wifi: {
    title: 'Wi-Fi Survey',
    name: 'Tabs',
    params: {screen: 'Wifi', params: {tab: 'networks'}},
  },
  evil_twin: {
    title: 'Trusted networks',
    name: 'Tabs',
    params: {screen: 'Wifi', params: {tab: 'trusted'}},
  },
  guardian: {title: 'Guardian timeline', name: 'GuardianTimeline'},
  sweep: {title: 'Network Sweep', name: 'Tabs', params: {screen: 'Network'}},
  honeypot: {title: 'Honeypot', name: 'Honeypot'},
  audit: {title: 'Device Audit', name: 'DeviceAudit'},
};

/** Opens the tool that shows what a monitor of `type` found. */
const MonitorResultsRow = ({type}) => {
  const navigation = useNavigation();
  const {title, name, params} = RESULT_SCREENS[type];

  return (
    <ListRow
      icon="clipboard-text-outline"
      title="See the results"
      subtitle={title}
      hasChevron
      onPress={() => navigation.navigate(name, params, {pop: true})}
    />
  );
};

export default MonitorResultsRow;
