import {View} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';
import {SPACING} from '../theme/metrics';
import {buildCardStyle} from '../theme/sharedStyles';

/** A padded surface for free-form content. For rows, use `RowGroup`. */
const Card = ({style, children}) => {
  const styles = useStyles();

  return <View style={[styles.card, style]}>{children}</View>;
};

const useStyles = createThemedStyles(palette => ({
  card: {...buildCardStyle(palette), gap: SPACING.md, padding: SPACING.lg},
}));

export default Card;
