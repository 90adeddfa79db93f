import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import {useHasLiveState} from '../../store/liveSlice';
import {useCommand} from '../../store/useCommand';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** The bottom bar of every traffic screen: Stop while a capture runs, else `children`. */
const CaptureBar = ({children}) => {
  const isRunning = useHasLiveState('traffic');
  const [stopCapture, isStopping] = useCommand(async ({traffic}) => {
    await traffic.stopCapture();
    // Start takes this button's position, where a double tap would press it.
    await new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
  });

  if (!isRunning && !isStopping) {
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
