import ListRow from './ListRow';
import ToggleTrack from './ToggleTrack';

/** A `ListRow` that is one switch from edge to edge. */
const SwitchRow = ({value, onChange, ...rowProps}) => (
  <ListRow
    {...rowProps}
    role="switch"
    aria-checked={value}
    onPress={() => onChange(!value)}
    trailing={<ToggleTrack isOn={value} />}
  />
);

export default SwitchRow;
