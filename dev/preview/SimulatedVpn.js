import {useEffect, useState, useSyncExternalStore} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

import Icon from '../../src/components/Icon';
import {TYPICAL_REQUESTS} from '../fakes/traffic/sampleTraffic';

const TICK_MS = 250;
const ACTIVITY_PROBABILITY = 0.15;
const MAX_REQUESTS_PER_TICK = 4;

const ANSWER_LABELS = {declined: 'Cancel', granted: 'OK'};

// Neighbouring samples belong to one app, so a slice looks like one page load.
const pickRequests = () => {
  const startIndex = Math.floor(Math.random() * TYPICAL_REQUESTS.length);
  const requestCount = Math.ceil(Math.random() ** 3 * MAX_REQUESTS_PER_TICK);
  return TYPICAL_REQUESTS.slice(startIndex, startIndex + requestCount);
};

const ConsentDialog = ({onAnswer}) => (
  <View style={styles.scrim}>
    <View role="dialog" aria-label="Connection request" style={styles.dialog}>
      <Text style={styles.title}>Connection request</Text>
      <Text style={styles.message}>
        Android asks here whether Picket may set up a VPN connection and monitor
        network traffic.
      </Text>
      <View style={styles.buttons}>
        {Object.entries(ANSWER_LABELS).map(([answer, label]) => (
          <Pressable
            key={answer}
            role="button"
            onPress={() => onAnswer(answer)}>
            <Text style={styles.buttonLabel}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  </View>
);

/** Stands in for Android's VPN consent dialog and key icon and, with `hasTraffic`, for the other apps. */
const SimulatedVpn = ({trafficVpn: {simulator}, hasTraffic}) => {
  const [isTunnelUp, setIsTunnelUp] = useState(false);
  const isDialogOpen = useSyncExternalStore(
    simulator.subscribeToConsentDialog,
    simulator.isConsentDialogOpen,
  );

  useEffect(() => {
    const timer = setInterval(() => {
      setIsTunnelUp(simulator.isTunnelUp());
      if (
        hasTraffic &&
        simulator.isTunnelUp() &&
        Math.random() < ACTIVITY_PROBABILITY
      ) {
        simulator.sendRequests(pickRequests());
      }
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [simulator, hasTraffic]);

  return (
    <>
      {isTunnelUp && (
        <View aria-hidden style={styles.keyIcon}>
          <Icon name="key" size={15} color="onHeader" />
        </View>
      )}
      {isDialogOpen && (
        <ConsentDialog onAnswer={simulator.answerConsentDialog} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  keyIcon: {position: 'absolute', top: 8, right: 58},
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
  },
  dialog: {
    gap: 16,
    padding: 24,
    paddingBottom: 12,
    borderRadius: 28,
    backgroundColor: '#ECEEF4',
  },
  title: {fontSize: 22, color: '#1B1B1F'},
  message: {fontSize: 14, lineHeight: 20, color: '#44474E'},
  buttons: {flexDirection: 'row', justifyContent: 'flex-end'},
  buttonLabel: {padding: 16, fontSize: 14, fontWeight: '500', color: '#2C55A2'},
});

export default SimulatedVpn;
