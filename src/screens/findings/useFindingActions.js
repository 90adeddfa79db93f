import {useNavigation} from '@react-navigation/native';

import {useDeletion} from '../../hooks/useDeletion';
import {useCommand} from '../../store/useCommand';

/** Resolve, ignore, reopen and delete, for a screen that shows one finding. */
export const useFindingActions = findingId => {
  const navigation = useNavigation();

  const [setStatus] = useCommand(({findings}, status) =>
    findings.setFindingStatus({id: findingId, status}),
  );
  const [deleteDialog, confirmDelete] = useDeletion(
    {
      title: 'Delete this finding?',
      message:
        'Its evidence is deleted too. If the problem is still there, the next check will find it again.',
    },
    async ({findings}) => {
      await findings.deleteFinding(findingId);
      navigation.goBack();
    },
  );

  return {setStatus, confirmDelete, deleteDialog};
};
