import {useState} from 'react';

import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import HostList from './HostList';
import SweepStatus from './SweepStatus';
import {useInventory} from './useInventory';
import {useInventoryMenu} from './useInventoryMenu';
import {useStartSweep} from './useStartSweep';

/** The Network tab while the phone is on a network that can be swept. */
const NetworkInventory = ({target, historyAction}) => {
  const [sortOrder, setSortOrder] = useState('attention');
  const [searchText, setSearchText] = useState(null);
  const isSearching = searchText !== null;
  const inventory = useInventory(target.networkId, sortOrder);
  const [menuSheets, showMenu] = useInventoryMenu({
    target,
    inventory,
    sortOrder,
    onSortOrderChange: setSortOrder,
  });

  const [consentDialog, startSweep] = useStartSweep();

  const searchAction = isSearching
    ? {icon: 'close', label: 'Close search', onPress: () => setSearchText(null)}
    : {
        icon: 'magnify',
        label: 'Search devices',
        onPress: () => setSearchText(''),
      };
  const actions = [
    ...(isSearching || inventory.hosts.length > 0 ? [searchAction] : []),
    historyAction,
    {icon: 'dots-vertical', label: 'More options', onPress: showMenu},
  ];

  return (
    <Screen>
      <AppHeader title="Network Sweep" actions={actions}>
        {isSearching ? (
          <SearchField
            autoFocus
            label="Name, address, maker or port"
            value={searchText}
            onChangeText={setSearchText}
          />
        ) : (
          <SweepStatus
            target={target}
            inventory={inventory}
            onStart={startSweep}
          />
        )}
      </AppHeader>
      <QueryView query={inventory.hostsQuery}>
        {() => (
          <HostList
            target={target}
            inventory={inventory}
            searchText={searchText ?? ''}
            onStart={startSweep}
          />
        )}
      </QueryView>
      {menuSheets}
      {consentDialog}
    </Screen>
  );
};

export default NetworkInventory;
