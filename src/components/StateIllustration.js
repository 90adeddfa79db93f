import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeProvider';
import {TONES} from '../theme/tones';
import Icon from './Icon';

const SIZE = 148;
const CENTER = {cx: SIZE / 2, cy: SIZE / 2};

/** An icon inside radar rings. */
const StateIllustration = ({icon, tone = 'primary'}) => {
  const palette = usePalette();
  const {foreground, background} = TONES[tone];
  const ringProps = {...CENTER, fill: 'none', stroke: palette[foreground]};

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...ringProps} r={72} strokeOpacity={0.12} />
        <Circle {...ringProps} r={57} strokeOpacity={0.24} />
        <Circle {...CENTER} r={42} fill={palette[background]} />
        <Circle
          cx={114}
          cy={34}
          r={4}
          fill={palette[foreground]}
          opacity={0.5}
        />
        <Circle
          cx={12}
          cy={110}
          r={3}
          fill={palette[foreground]}
          opacity={0.3}
        />
      </Svg>
      <Icon name={icon} size={40} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  illustration: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
});

export default StateIllustration;
