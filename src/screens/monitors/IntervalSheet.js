import TextEditorSheet from '../../components/TextEditorSheet';
import {
  formatInterval,
  MAX_INTERVAL_TEXT_LENGTH,
  MIN_INTERVAL_MIN,
} from '../../domain/monitors/monitorInterval';
import {MONITOR_TYPES} from '../../domain/monitors/monitorTypes';
import {useServices} from '../../store/RuntimeProvider';

const SUGGESTED_INTERVALS = ['15 min', '1 hour', '6 hours', '1 day'];

/** Adds the monitor of `type`, or edits its interval. Mount it to open it. */
const IntervalSheet = ({type, intervalMin, saveLabel, onClose}) => {
  const {monitors, background} = useServices();

  const saveMonitor = async intervalText => {
    const result = await monitors.saveMonitor({type, intervalText});
    background.runDueMonitors();
    return result;
  };

  return (
    <TextEditorSheet
      title={MONITOR_TYPES[type].name}
      label="Check every"
      hint={`${MIN_INTERVAL_MIN} minutes or more, such as 30, 2h or 1 day.`}
      initialText={formatInterval(intervalMin)}
      suggestions={SUGGESTED_INTERVALS}
      maxLength={MAX_INTERVAL_TEXT_LENGTH}
      autoFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      returnKeyType="done"
      saveLabel={saveLabel}
      onSave={saveMonitor}
      onClose={onClose}
    />
  );
};

export default IntervalSheet;
