import {useNavigation} from '@react-navigation/native';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import {
  getEventRoute,
  GUARDIAN_EVENT_TYPES,
} from '../../domain/guardian/guardianEventTypes';
import {formatDateTime} from '../../domain/time/timeFormat';

const GuardianEventRow = ({event, now, onDelete}) => {
  const navigation = useNavigation();
  const {icon, tone} = GUARDIAN_EVENT_TYPES[event.type];
  const route = getEventRoute(event);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={event.title}
      subtitle={event.detail}
      control={
        <IconButton
          icon="close"
          size={20}
          label={`Delete entry: ${event.title}`}
          onPress={onDelete}
        />
      }
      onPress={() =>
        navigation.navigate(route.name, route.params, {pop: true})
      }>
      <AppText variant="secondary" color="textMuted">
        {formatDateTime(event.at, now)} · {event.networkName}
      </AppText>
    </ListRow>
  );
};

export default GuardianEventRow;
