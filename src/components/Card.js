import {View} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';

/** A padded surface for free-form content. For rows, use `RowGroup`. */
const Card = ({style, children}) => {
  const styles = useStyles();

  return <View style={[styles.card, style]}>{children}</View>;
};

export const buildCardStyle = palette => ({
  borderRadius: RADIUS.card,
  backgroundColor: palette.surface,
  boxShadow: `0 1px 2px ${palette.shadow}`,
});

const useStyles = createThemedStyles(palette => ({
  card: {...buildCardStyle(palette), gap: SPACING.md, padding: SPACING.lg},
}));

export default Card;
