import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import {useDeletion} from '../../hooks/useDeletion';

const CONFIRMATION = {
  title: 'Erase all data?',
  message:
    'Picket stops all alarms, monitors and decoys, and deletes your findings, history, trusted networks, reports and settings. This can’t be undone.',
  confirmLabel: 'Erase',
};

const EraseRow = () => {
  const navigation = useNavigation();
  const [dialog, confirmErasure] = useDeletion(CONFIRMATION, () =>
    navigation.reset({routes: [{name: 'Erasure'}]}),
  );

  return (
    <>
      <ListRow
        icon="delete-forever-outline"
        tone="high"
        title="Erase all data"
        subtitle="Start over as if newly installed"
        onPress={confirmErasure}
      />
      {dialog}
    </>
  );
};

export default EraseRow;
