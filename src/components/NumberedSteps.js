import {View} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';
import AppText from './AppText';
import Card from './Card';

const NumberedSteps = ({steps}) => {
  const styles = useStyles();

  return (
    <Card>
      {steps.map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="secondaryStrong" color="primary">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(palette => ({
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.primaryTint,
  },
  text: {flex: 1, paddingTop: 2},
}));

export default NumberedSteps;
