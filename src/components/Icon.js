import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

import {usePalette} from '../theme/ThemeProvider';

/** A decorative Material Design icon. `color` is a palette key. */
const Icon = ({name, size = 22, color = 'text'}) => {
  const palette = usePalette();

  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={palette[color]}
      aria-hidden
    />
  );
};

export default Icon;
