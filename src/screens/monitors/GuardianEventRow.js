import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import DeleteButton from '../../components/DeleteButton';
import ListRow from '../../components/ListRow';
import {
  getEventRoute,
  GUARDIAN_EVENT_TYPES,
} from '../../domain/guardian/guardianEventTypes';
import {formatTime} from '../../domain/time/timeFormat';
import {SPACING} from '../../theme/metrics';

const GuardianEventRow = ({event, onDelete}) => {
  const navigation = useNavigation();
  const {icon, tone} = GUARDIAN_EVENT_TYPES[event.type];
  const route = getEventRoute(event);

  return (
    <>
      {event.dayHeading !== null && (
        <AppText
          role="heading"
          variant="label"
          color="primary"
          style={styles.dayHeading}>
          {event.dayHeading}
        </AppText>
      )}
      <ListRow
        icon={icon}
        tone={tone}
        title={event.title}
        subtitle={event.detail}
        control={
          <DeleteButton
            size={20}
            label={`Delete entry: ${event.title}`}
            onPress={onDelete}
          />
        }
        onPress={() =>
          navigation.navigate(route.name, route.params, {pop: true})
        }>
        <AppText variant="secondary" color="textMuted">
          {formatTime(event.at)} · {event.networkName}
        </AppText>
      </ListRow>
    </>
  );
};

const styles = StyleSheet.create({
  dayHeading: {paddingTop: SPACING.md, paddingHorizontal: SPACING.lg},
});

export default GuardianEventRow;
