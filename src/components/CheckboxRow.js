import Icon from './Icon';
import ListRow from './ListRow';

/** A `ListRow` that is one checkbox from edge to edge. */
const CheckboxRow = ({value, onChange, ...rowProps}) => (
  <ListRow
    {...rowProps}
    role="checkbox"
    aria-checked={value}
    onPress={() => onChange(!value)}
    trailing={
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={value ? 'primary' : 'outline'}
      />
    }
  />
);

export default CheckboxRow;
