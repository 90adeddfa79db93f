import {memo} from 'react';

import ListRow from '../../components/ListRow';
import Monospace from '../../components/Monospace';
import {formatProfile} from '../../domain/evilTwin/accessPointLabels';
import {listEvidenceLabels} from '../../domain/evilTwin/describeSuspect';
import {getStrongestEvidence, isConflict} from '../../domain/evilTwin/suspects';

const SuspectRow = ({suspect, onOpen}) => (
  <ListRow
    icon={isConflict(suspect) ? 'wifi-strength-3-alert' : 'router-wireless'}
    tone={getStrongestEvidence(suspect).severity}
    title={listEvidenceLabels(suspect)[0]}
    subtitle={
      <>
        <Monospace>{suspect.bssid}</Monospace> ·{' '}
        {formatProfile(suspect.profile)}
      </>
    }
    hasChevron
    onPress={() => onOpen(suspect)}
  />
);

export default memo(SuspectRow);
