import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import {DARK_PALETTE} from '../../theme/palette';
import {usePalette} from '../../theme/ThemeProvider';

/**
 * Shows the system's calendar in a sheet while mounted. `value`, `maximumValue` and
 * the argument of `onSelect` are epoch milliseconds within a local day.
 */
const DatePicker = ({title, value, maximumValue, onSelect, onCancel}) => {
  const palette = usePalette();
  const [selectedDate, setSelectedDate] = useState(() => new Date(value));

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onCancel} />
          <Button
            label="Done"
            onPress={() => onSelect(selectedDate.getTime())}
          />
        </ButtonRow>
      }>
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        maximumDate={new Date(maximumValue)}
        accentColor={palette.primary}
        themeVariant={palette === DARK_PALETTE ? 'dark' : 'light'}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.calendar}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center'},
});

export default DatePicker;
