import {StyleSheet, Text} from 'react-native';

import {MONOSPACE_STYLE} from '../theme/typography';

/** An address inside other text. It inherits the size and colour. */
const Monospace = ({children}) => <Text style={styles.text}>{children}</Text>;

const styles = StyleSheet.create({text: MONOSPACE_STYLE});

export default Monospace;
