import {TextInput, View} from 'react-native';

import {MAX_QUERY_LENGTH} from '../domain/text/search';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';
import {buildInputStyle} from '../theme/sharedStyles';
import {usePalette} from '../theme/ThemeProvider';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchField = ({label, value, autoFocus, onChangeText}) => {
  const styles = useStyles();
  const palette = usePalette();

  return (
    <View style={styles.frame}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.control,
    backgroundColor: palette.surface,
  },
  input: buildInputStyle(palette),
}));

export default SearchField;
