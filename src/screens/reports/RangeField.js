import {endOfDay} from 'date-fns/endOfDay';
import {useState} from 'react';

import FilterChips from '../../components/FilterChips';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {setFirstDay, setLastDay} from '../../domain/reports/reportRange';
import {formatFullDate} from '../../domain/time/timeFormat';
import {usePlatformViews} from '../../store/RuntimeProvider';

const DAY_COUNT_OPTIONS = [
  {value: 1, label: 'Today'},
  {value: 7, label: '7 days'},
  {value: 30, label: '30 days'},
  {value: null, label: 'Custom'},
];

const DATE_FIELDS = [
  {
    name: 'rangeFrom',
    title: 'First day',
    icon: 'calendar-start-outline',
    setDay: setFirstDay,
  },
  {
    name: 'rangeTo',
    title: 'Last day',
    icon: 'calendar-end-outline',
    setDay: setLastDay,
  },
];

const RangeField = ({
  range,
  dayCount,
  now,
  onChangeDayCount,
  onChangeRange,
}) => {
  const {DatePicker} = usePlatformViews();
  const [editedField, setEditedField] = useState(null);

  const selectDayCount = count => {
    onChangeDayCount(count);
    if (count === null) {
      setEditedField(DATE_FIELDS[0]);
    }
  };

  const selectDay = day => {
    onChangeRange(editedField.setDay(range, day));
    setEditedField(null);
  };

  return (
    <>
      <SectionHeader title="Period" />
      <FilterChips
        label="Period"
        options={DAY_COUNT_OPTIONS}
        value={dayCount}
        onChange={selectDayCount}
      />
      <RowGroup>
        {DATE_FIELDS.map(field => (
          <ListRow
            key={field.name}
            icon={field.icon}
            title={field.title}
            subtitle={formatFullDate(range[field.name])}
            hasChevron
            onPress={() => setEditedField(field)}
          />
        ))}
      </RowGroup>
      {editedField && (
        <DatePicker
          title={editedField.title}
          value={range[editedField.name]}
          maximumValue={endOfDay(now).getTime()}
          onSelect={selectDay}
          onCancel={() => setEditedField(null)}
        />
      )}
    </>
  );
};

export default RangeField;
