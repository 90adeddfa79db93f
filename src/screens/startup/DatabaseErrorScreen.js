import Button from '../../components/Button';
import {useDeletion} from '../../hooks/useDeletion';
import FailureLayout from './FailureLayout';

const DatabaseErrorScreen = ({error, onRetry, onReset}) => {
  const [dialog, confirmReset] = useDeletion(
    {
      title: 'Start over?',
      message:
        'This deletes your findings, devices and scan history. Your trusted networks, monitors and settings stay.',
      confirmLabel: 'Delete and start over',
    },
    onReset,
  );

  return (
    <FailureLayout
      error={error}
      icon="database-alert-outline"
      title="Picket can’t open its records"
      message="Nothing has been deleted. Check that this phone has free storage and that Picket is up to date, then try again."
      onAction={onRetry}>
      <Button variant="secondary" label="Start over" onPress={confirmReset} />
      {dialog}
    </FailureLayout>
  );
};

export default DatabaseErrorScreen;
