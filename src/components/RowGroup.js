import {Children} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';
import {buildCardStyle} from '../theme/sharedStyles';

/** A card of a few rows with dividers. For an unbounded list, use `CardList`. */
const RowGroup = ({children}) => {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  group: {...buildCardStyle(palette), overflow: 'hidden'},
  divider: {borderTopWidth: 1, borderTopColor: palette.border},
}));

export default RowGroup;
