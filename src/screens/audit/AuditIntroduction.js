import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import ScrollContent from '../../components/ScrollContent';
import {useServices} from '../../store/RuntimeProvider';

const MESSAGES_BY_OS = {
  android:
    'Picket checks your screen lock, encryption, updates and developer settings, and shows which apps can reach your data.',
  ios: 'Picket checks your passcode and encryption. iOS keeps most other settings from apps, so Picket shows you where to look.',
};

const AuditIntroduction = () => {
  const {os} = useServices().system;

  return (
    <ScrollContent>
      <EmptyState
        icon="cellphone-lock"
        title="How safe is this phone?"
        message={MESSAGES_BY_OS[os]}
      />
      <Footnote icon="lock-outline" isCentered>
        Nothing is changed, and nothing leaves this phone.
      </Footnote>
    </ScrollContent>
  );
};

export default AuditIntroduction;
