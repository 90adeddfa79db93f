import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import AppText from '../../components/AppText';
import {usePlatformViews} from '../../store/RuntimeProvider';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADIUS, SPACING} from '../../theme/metrics';
import {usePalette} from '../../theme/ThemeProvider';

const FRAME_SIZE = 220;
const CORNER_BRACKETS =
  'M3 47V3H47 M173 3H217V47 M217 173V217H173 M47 217H3V173';

/**
 * The camera under corner brackets. Its props are those of the platform's `CameraView`:
 * `isActive`, `isTorchOn`, `onTorchAvailable(hasTorch)`, `onError(error)`, and
 * `onCodeScanned(text)`, which repeats while a code stays in view.
 */
const Viewfinder = cameraProps => {
  const styles = useStyles();
  const palette = usePalette();
  const {CameraView} = usePlatformViews();

  return (
    <View style={styles.viewfinder}>
      <CameraView {...cameraProps} />
      <View style={styles.overlay}>
        <View style={styles.margin} />
        <Svg aria-hidden width={FRAME_SIZE} height={FRAME_SIZE}>
          <Path
            d={CORNER_BRACKETS}
            fill="none"
            stroke={palette.onHeader}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.margin}>
          {cameraProps.isActive && (
            <View style={styles.hint}>
              <AppText variant="bodyStrong" color="onHeader" isCentered>
                Point at a QR code
              </AppText>
              <AppText variant="secondary" color="onHeaderMuted" isCentered>
                Nothing opens until you say so
              </AppText>
            </View>
          )}
        </View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: palette.cameraBackground,
  },
  // Touches pass through, for the camera's focus and zoom gestures.
  overlay: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  margin: {flex: 1, maxWidth: '100%', justifyContent: 'center'},
  hint: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: palette.cameraBackground,
  },
}));

export default Viewfinder;
