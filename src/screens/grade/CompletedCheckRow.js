import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import {GRADE_CHECKS} from '../../domain/grade/gradeChecks';

const CHECK_ROUTES = {
  audit: {name: 'DeviceAudit'},
  wifi: {name: 'Tabs', params: {screen: 'Wifi'}},
  sweep: {name: 'Tabs', params: {screen: 'Network'}},
};

/** One check of a grade. It opens the tool that has the details. */
const CompletedCheckRow = ({checkId, summary}) => {
  const navigation = useNavigation();
  const route = CHECK_ROUTES[checkId];

  return (
    <ListRow
      icon={GRADE_CHECKS[checkId].icon}
      title={GRADE_CHECKS[checkId].name}
      subtitle={summary}
      hasChevron
      onPress={() => navigation.navigate(route.name, route.params, {pop: true})}
    />
  );
};

export default CompletedCheckRow;
