import {useState} from 'react';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import TextEditorSheet from '../../components/TextEditorSheet';
import {useServices} from '../../store/RuntimeProvider';
import {useCommand} from '../../store/useCommand';

const HostAnnotations = ({host}) => {
  const {id, known, notes} = host;
  const services = useServices();
  const [isEditingNotes, setIsEditingNotes] = useState(false);
  const [setKnown] = useCommand(({hosts}, isKnown) =>
    hosts.setHostKnown({id, known: isKnown}),
  );

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="I know this device"
          subtitle="Its open ports still count as a risk"
          value={known}
          onChange={setKnown}
        />
        <ListRow
          title="Notes"
          subtitle={notes ?? 'Where it is, or who looks after it'}
          hasChevron
          onPress={() => setIsEditingNotes(true)}
        />
      </RowGroup>
      {isEditingNotes && (
        <TextEditorSheet
          multiline
          title="Notes"
          label="About this device"
          initialText={notes ?? ''}
          onSave={text => services.hosts.setHostNotes({id, notes: text})}
          onClose={() => setIsEditingNotes(false)}
        />
      )}
    </>
  );
};

export default HostAnnotations;
