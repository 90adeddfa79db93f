import {FlatList, View} from 'react-native';

import {useScrollProps} from '../hooks/useScrollProps';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';

/**
 * A virtualized list drawn as one card. `header` and `footer` scroll with it,
 * and `emptyState` replaces the card while `items` is empty. Other props go to
 * the `FlatList`.
 */
const CardList = ({
  items,
  renderRow,
  getKey = item => item.id,
  header,
  footer,
  emptyState,
  isRefreshing,
  onRefresh,
  ...listProps
}) => {
  const styles = useStyles();
  const scrollProps = useScrollProps({isRefreshing, onRefresh});

  const renderItem = ({item, index}) => (
    <View
      style={[
        styles.row,
        index === 0 ? styles.firstRow : styles.divider,
        index === items.length - 1 && styles.lastRow,
      ]}>
      {renderRow(item)}
    </View>
  );

  return (
    <FlatList
      {...scrollProps}
      data={items}
      renderItem={renderItem}
      keyExtractor={getKey}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListFooterComponent={
        footer && <View style={styles.footer}>{footer}</View>
      }
      ListEmptyComponent={emptyState}
      initialNumToRender={12}
      windowSize={7}
      // Without it, each batch of new rows renders every mounted row again.
      strictMode
      {...listProps}
    />
  );
};

const useStyles = createThemedStyles(palette => ({
  header: {gap: SPACING.md, marginBottom: SPACING.md},
  footer: {gap: SPACING.md, marginTop: SPACING.md},
  row: {backgroundColor: palette.surface},
  divider: {borderTopWidth: 1, borderTopColor: palette.border},
  firstRow: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    boxShadow: `0 2px 2px -1px ${palette.shadow}`,
  },
}));

export default CardList;
