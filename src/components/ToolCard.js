import {View} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';
import {buildCardStyle} from '../theme/sharedStyles';
import AppText from './AppText';
import IconTile from './IconTile';
import Touchable from './Touchable';

const PADDING = 14;
const OUTLINE_WIDTH = 1;

/** One cell of the Tools grid. `unavailableReason` greys it and replaces `status`. */
const ToolCard = ({icon, tone, title, status, unavailableReason, onPress}) => {
  const styles = useStyles();
  const isAvailable = !unavailableReason;

  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.card,
        isAvailable ? styles.available : styles.unavailable,
      ]}>
      <IconTile icon={icon} tone={isAvailable ? tone : 'neutral'} />
      <View>
        <AppText
          variant="bodyStrong"
          color={isAvailable ? 'text' : 'textMuted'}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {isAvailable ? status : unavailableReason}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(palette => ({
  card: {flexBasis: '40%', flexGrow: 1, gap: SPACING.sm, padding: PADDING},
  available: buildCardStyle(palette),
  unavailable: {
    borderRadius: RADIUS.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: palette.border,
    padding: PADDING - OUTLINE_WIDTH,
  },
}));

export default ToolCard;
