import {Animated, StyleSheet, View} from 'react-native';

import {useTransitionValue} from '../hooks/useTransitionValue';
import {RADIUS} from '../theme/metrics';
import {usePalette} from '../theme/ThemeProvider';

/** `fraction` runs from 0 to 1. */
const ProgressBar = ({label, fraction, isOnHeader = false}) => {
  const palette = usePalette();
  const width = useTransitionValue(fraction).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
  const trackColor = isOnHeader ? palette.headerHighlight : palette.primaryTint;
  const fillColor = isOnHeader ? palette.headerAccent : palette.primary;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, {backgroundColor: trackColor}]}>
      <Animated.View
        style={[styles.bar, {width, backgroundColor: fillColor}]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: RADIUS.pill},
});

export default ProgressBar;
