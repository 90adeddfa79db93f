import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import {formatTimeWithSeconds} from '../../domain/time/timeFormat';
import {
  describeConnection,
  FLAGS,
  getConnectionIcon,
  getConnectionTitle,
  getConnectionTone,
} from '../../domain/traffic/trafficLabels';
import {useCopyText} from '../../hooks/useCopyText';
import {SPACING} from '../../theme/metrics';

const ConnectionRow = ({connection}) => {
  const navigation = useNavigation();
  const copyText = useCopyText();
  const {id, at, destIp, flagged, flagReasons} = connection;
  const title = getConnectionTitle(connection);

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('TrafficConnection', {connectionId: id})
      }
      onLongPress={() => copyText(title)}
      style={styles.row}>
      <IconTile
        icon={getConnectionIcon(connection)}
        tone={getConnectionTone(connection)}
      />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatTimeWithSeconds(at)}
          </AppText>
        </View>
        <AppText variant="secondary" color="textMuted">
          {describeConnection(connection)}
        </AppText>
        {title !== destIp && (
          <AppText variant="secondary" color="textMuted" isMonospace>
            {destIp}
          </AppText>
        )}
        {flagged && (
          <View style={styles.badges}>
            {flagReasons.map(reason => (
              <Badge key={reason} tone="medium" label={FLAGS[reason].label} />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
};

// Every refresh yields new objects, but a stored connection changes only by gaining a name.
const hasSameConnection = ({connection: first}, {connection: second}) =>
  first.id === second.id &&
  first.hostSource === second.hostSource &&
  first.dnsQuery === second.dnsQuery;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: {maxWidth: '100%'},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});

export default memo(ConnectionRow, hasSameConnection);
