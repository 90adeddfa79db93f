import {View} from 'react-native';

import {sumSeverityCounts} from '../domain/findings/severity';
import {useCountFindingsBySeverityQuery} from '../store/findingQueries';
import {createThemedStyles} from '../theme/createThemedStyles';
import TabBarItem from './TabBarItem';

const TABS = {
  Home: {label: 'Home', icon: 'shield-home-outline'},
  Wifi: {label: 'Wi-Fi', icon: 'wifi'},
  Network: {label: 'Network', icon: 'lan'},
  Tools: {label: 'Tools', icon: 'view-grid-outline'},
  Findings: {label: 'Findings', icon: 'alert-circle-outline'},
};

const TabBar = ({state, navigation, insets}) => {
  const styles = useStyles();
  const {data: openCounts = {}} = useCountFindingsBySeverityQuery('open');

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          {...TABS[route.name]}
          openCount={
            route.name === 'Findings' ? sumSeverityCounts(openCounts) : 0
          }
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));

export default TabBar;
