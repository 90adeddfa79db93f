import {StyleSheet, View} from 'react-native';

import {usePalette} from '../theme/ThemeProvider';
import {TONES} from '../theme/tones';
import Icon from './Icon';

const IconTile = ({icon, tone = 'primary', size = 40}) => {
  const palette = usePalette();
  const {foreground, background} = TONES[tone];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: palette[background],
        },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
