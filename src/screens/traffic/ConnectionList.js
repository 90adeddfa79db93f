import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import CardList from '../../components/CardList';
import QueryView from '../../components/QueryView';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetTrafficConnectionsQuery} from '../../store/trafficQueries';
import {RADIUS, SPACING} from '../../theme/metrics';
import ConnectionRow from './ConnectionRow';
import OwnTrafficFootnote from './OwnTrafficFootnote';

const PAUSE_SCROLL_OFFSET = 24;
const SCROLL_THROTTLE_MS = 50;
// In screen heights. Heavy traffic replaces every live row four times a second.
const WINDOW_SIZES = {live: 1.5, static: 7};

const renderRow = connection => <ConnectionRow connection={connection} />;

/** The connections of `session` that match `filter`. While it is scrolled, it takes no new rows. */
const ConnectionList = ({session, filter, header, emptyState}) => {
  const listRef = useRef(null);
  const [limit, raiseLimit] = usePageLimit();
  const [pause, setPause] = useState(null);
  const filterKey = JSON.stringify(filter);
  const isPaused = pause?.filterKey === filterKey;
  const isLive = session.state === 'running' && !isPaused;
  const connectionsQuery = useGetTrafficConnectionsQuery(
    {
      ...filter,
      sessionId: session.id,
      limit,
      maxId: isPaused ? pause.maxId : null,
    },
    {skip: !useIsFocused()},
  );
  const hasNewConnections =
    isPaused && session.connectionCount > pause.connectionCount;

  const handleScroll = ({nativeEvent: {contentOffset}}) => {
    const ids = connectionsQuery.currentData?.map(({id}) => id) ?? [];
    if (contentOffset.y <= PAUSE_SCROLL_OFFSET) {
      setPause(null);
    } else if (isLive && ids.length > 0) {
      setPause({
        filterKey,
        maxId: Math.max(...ids),
        connectionCount: session.connectionCount,
      });
    }
  };

  const showNewest = () => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    setPause(null);
  };

  return (
    <View style={styles.container}>
      <QueryView query={connectionsQuery}>
        {connections => (
          <CardList
            ref={listRef}
            items={connections}
            renderRow={renderRow}
            header={header}
            footer={<OwnTrafficFootnote />}
            emptyState={emptyState}
            windowSize={isLive ? WINDOW_SIZES.live : WINDOW_SIZES.static}
            scrollEventThrottle={SCROLL_THROTTLE_MS}
            onScroll={handleScroll}
            onEndReached={() => raiseLimit(connections.length)}
          />
        )}
      </QueryView>
      {hasNewConnections && (
        <Button
          icon="arrow-up"
          label="Show newest"
          onPress={showNewest}
          style={styles.newestButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  newestButton: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
  },
});

export default ConnectionList;
