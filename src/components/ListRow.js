import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, SPACING} from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * One row of a `RowGroup` or `CardList`.
 * `titleBadge` follows the title. `titleNote` is short text, such as a time, that
 * ends the title line or wraps below it. `children` follow the subtitle, and
 * `trailing` is at the right edge. `control` is a second touch target beside the row.
 * Other props, such as `onLongPress`, go to the pressable.
 */
const ListRow = ({
  icon,
  tone,
  title,
  titleBadge,
  titleNote,
  subtitle,
  trailing,
  control,
  hasChevron = false,
  children,
  ...pressableProps
}) => {
  const isPressable = Boolean(
    pressableProps.onPress ?? pressableProps.onLongPress,
  );
  const Container = isPressable ? Touchable : View;
  const hasTitleNote = Boolean(titleNote);

  return (
    <View style={styles.row}>
      <Container
        accessible
        {...pressableProps}
        style={[styles.main, control && styles.mainBesideControl]}>
        {icon && <IconTile icon={icon} tone={tone} />}
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText
              variant="bodyStrong"
              style={[styles.title, hasTitleNote && styles.titleBesideNote]}>
              {title}
            </AppText>
            {titleBadge}
            {hasTitleNote && (
              <AppText variant="secondary" color="textMuted">
                {titleNote}
              </AppText>
            )}
          </View>
          {Boolean(subtitle) && (
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
        {hasChevron && <Icon name="chevron-right" color="textMuted" />}
      </Container>
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  mainBesideControl: {paddingRight: 0},
  text: {flex: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: {maxWidth: '100%'},
  titleBesideNote: {flexGrow: 1},
  trailing: {maxWidth: '38%', alignItems: 'flex-end', gap: 2},
  control: {paddingHorizontal: SPACING.xs},
});

export default ListRow;
