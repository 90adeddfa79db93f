import {isSameDay} from 'date-fns/isSameDay';
import {subDays} from 'date-fns/subDays';

import OptionSheet from '../../../src/components/OptionSheet';
import {formatFullDate} from '../../../src/domain/time/timeFormat';

const DAY_COUNT = 45;

/** Stands in for the system's calendar with a list of recent days. */
const FakeDatePicker = ({title, value, maximumValue, onSelect, onCancel}) => {
  const options = Array.from({length: DAY_COUNT}, (_, index) => {
    const day = subDays(maximumValue, index).getTime();
    return {day, label: formatFullDate(day), isSelected: isSameDay(day, value)};
  });

  return (
    <OptionSheet
      isVisible
      title={title}
      options={options}
      onSelect={({day}) => onSelect(day)}
      onClose={onCancel}
    />
  );
};

export default FakeDatePicker;
