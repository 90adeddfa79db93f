import {View} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';
import {buildCardStyle} from '../theme/sharedStyles';
import AppText from './AppText';
import IconTile from './IconTile';
import Touchable from './Touchable';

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
  card: {flexBasis: '40%', flexGrow: 1, gap: SPACING.sm, padding: 14},
  available: buildCardStyle(palette),
  unavailable: {
    borderRadius: RADIUS.card,
    backgroundColor: palette.surfaceDisabled,
  },
}));

export default ToolCard;
