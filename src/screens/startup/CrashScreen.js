import FailureLayout from './FailureLayout';

const CrashScreen = ({error, retry}) => (
  <FailureLayout
    error={error}
    icon="alert-circle-outline"
    title="Something went wrong"
    message="Picket couldn’t show this screen. Everything you saved is still there."
    onAction={retry}
  />
);

export default CrashScreen;
