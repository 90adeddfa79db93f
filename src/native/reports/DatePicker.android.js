import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

/**
 * Shows the system's date dialog while mounted. `value`, `maximumValue` and the
 * argument of `onSelect` are epoch milliseconds within a local day.
 */
const DatePicker = ({value, maximumValue, onSelect, onCancel}) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      maximumDate: new Date(maximumValue),
      onValueChange: (event, date) => onSelect(date.getTime()),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  // The library's component would reset the dialog's date on each render.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

export default DatePicker;
