import {useNavigation} from '@react-navigation/native';

import {formatSsid} from '../../domain/wifi/wifiLabels';
import {useOptionSheet} from '../../hooks/useOptionSheet';
import {useFindingActions} from '../findings/useFindingActions';

/** Returns `modals` to render, `showMenu()`, `openNetwork()` and `reopenFinding()`. */
export const useAlarmMenu = (finding, isNetworkTrusted) => {
  const navigation = useNavigation();
  const [optionSheet, showOptions] = useOptionSheet();
  const {setStatus, confirmDelete, deleteDialog} = useFindingActions(
    finding.id,
  );

  const openNetwork = () =>
    navigation.navigate(
      'TrustedNetwork',
      {trustedNetworkId: finding.subject},
      {pop: true},
    );

  const options = [
    finding.status !== 'resolved' && {
      icon: 'check',
      label: 'Mark resolved',
      description: 'The alarm sounds again if a suspect is still there',
      onSelect: () => setStatus('resolved'),
    },
    finding.status === 'open' && {
      icon: 'eye-off-outline',
      label: 'Ignore',
      description: 'Covers only what is listed now',
      onSelect: () => setStatus('ignored'),
    },
    isNetworkTrusted && {
      icon: 'shield-check-outline',
      label: 'See the trusted network',
      description: formatSsid(finding.evidence.baseline.ssid),
      onSelect: openNetwork,
    },
    {
      icon: 'trash-can-outline',
      label: 'Delete finding',
      isDestructive: true,
      onSelect: confirmDelete,
    },
  ].filter(Boolean);

  return {
    modals: (
      <>
        {optionSheet}
        {deleteDialog}
      </>
    ),
    showMenu: () => showOptions({title: 'This alarm', options}),
    openNetwork,
    reopenFinding: () => setStatus('open'),
  };
};
