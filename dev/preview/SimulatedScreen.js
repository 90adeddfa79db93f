import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import Icon from '../../src/components/Icon';

const INSETS = {top: 32, right: 0, bottom: 16, left: 0};

/** Stands in for a phone's status bar, home bar and safe area. */
const SimulatedScreen = ({children}) => {
  const {width, height} = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={INSETS}>
        {children}
        <View id="simulated-status-bar" aria-hidden style={styles.statusBar}>
          <Text style={styles.time}>9:41</Text>
          <Icon name="wifi" size={15} color="onHeader" />
          <Icon name="battery-80" size={15} color="onHeader" />
        </View>
        <View style={styles.homeBar} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    left: 22,
    right: 22,
    height: INSETS.top,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    pointerEvents: 'none',
  },
  time: {flex: 1, fontSize: 13, fontWeight: '500', color: 'white'},
  homeBar: {
    position: 'absolute',
    bottom: 6,
    width: 108,
    height: 4,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: 'rgba(128, 140, 145, 0.6)',
    pointerEvents: 'none',
  },
});

export default SimulatedScreen;
