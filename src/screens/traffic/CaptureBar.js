import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import {useLiveState} from '../../store/liveSlice';
import {useCommand} from '../../store/useCommand';

/** The bottom bar of every traffic screen: Stop while a capture runs, else `children`. */
const CaptureBar = ({children}) => {
  const isRunning = useLiveState('traffic') !== null;
  const [stopCapture, isStopping] = useCommand(({traffic}) =>
    traffic.stopCapture(),
  );

  if (!isRunning) {
    return children ? <ActionBar>{children}</ActionBar> : null;
  }
  return (
    <ActionBar>
      <Button
        variant="danger"
        icon="stop"
        label="Stop monitoring"
        isLoading={isStopping}
        onPress={stopCapture}
      />
    </ActionBar>
  );
};

export default CaptureBar;
