import {KeyboardAvoidingView} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';

/** The root of a screen: an `AppHeader`, the content, then an optional `ActionBar`. */
const Screen = ({children}) => {
  const styles = useStyles();

  // An edge-to-edge Android window does not resize for the keyboard either.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(palette => ({
  screen: {flex: 1, backgroundColor: palette.background},
}));

export default Screen;
