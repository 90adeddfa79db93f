import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE} from '../theme/metrics';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  color = 'textMuted',
  size = 24,
  disabled,
  onPress,
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    style={styles.button}>
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
