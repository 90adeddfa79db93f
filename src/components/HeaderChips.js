import {View} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeProvider';
import AppText from './AppText';
import Icon from './Icon';

/** Short facts inside the header. `chips` is a list of `{icon, label, isMuted?}`. */
const HeaderChips = ({chips, color = 'headerHighlight'}) => {
  const styles = useStyles();
  const palette = usePalette();

  return (
    <View style={styles.row}>
      {chips.map(({icon, label, isMuted}) => {
        const foreground = isMuted ? 'onHeaderMuted' : 'onHeader';
        return (
          <View
            key={label}
            style={[
              styles.chip,
              isMuted ? styles.mutedChip : {backgroundColor: palette[color]},
            ]}>
            <Icon name={icon} size={13} color={foreground} />
            <AppText
              variant="captionStrong"
              color={foreground}
              style={styles.label}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 5},
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 7,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.sheet,
  },
  mutedChip: {borderStyle: 'dashed', borderColor: palette.outline},
  label: {flexShrink: 1},
}));

export default HeaderChips;
