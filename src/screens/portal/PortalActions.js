import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import {getFinalLink} from '../../domain/portal/portalTrace';
import {useOpenLink} from '../links/useOpenLink';

const OPENABLE_VERDICTS = ['encrypted', 'caution'];

const PortalActions = ({check, isCheckingAddress, onRun, onCancel}) => {
  const [openDialog, openLink] = useOpenLink();
  const canOpen = OPENABLE_VERDICTS.includes(check?.verdict);

  if (isCheckingAddress) {
    return (
      <ActionBar>
        <Button
          variant="secondary"
          icon="stop"
          label="Stop"
          onPress={onCancel}
        />
      </ActionBar>
    );
  }
  return (
    <>
      <ActionBar>
        {canOpen && (
          <Button
            variant="secondary"
            icon="open-in-new"
            label="Open"
            onPress={() => openLink(getFinalLink(check.trace))}
          />
        )}
        <Button
          label={check ? 'Check again' : 'Check this Wi-Fi'}
          onPress={onRun}
        />
      </ActionBar>
      {openDialog}
    </>
  );
};

export default PortalActions;
