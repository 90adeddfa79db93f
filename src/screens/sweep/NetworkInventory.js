import {useState} from 'react';

import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useSearch} from '../../hooks/useSearch';
import HostList from './HostList';
import SweepStatus from './SweepStatus';
import {useInventory} from './useInventory';
import {useInventoryMenu} from './useInventoryMenu';
import {useStartSweep} from './useStartSweep';

/** The Network tab while the phone is on a network that can be swept. */
const NetworkInventory = ({target, historyAction}) => {
  const [sortOrder, setSortOrder] = useState('attention');
  const search = useSearch({
    actionLabel: 'Search devices',
    fieldLabel: 'Name, address, maker or port',
  });
  const inventory = useInventory(target.networkId, sortOrder);
  const [menuSheets, showMenu] = useInventoryMenu({
    target,
    inventory,
    sortOrder,
    onSortOrderChange: setSortOrder,
  });

  const [consentDialog, startSweep] = useStartSweep();

  const actions = [
    ...(search.isOpen || inventory.hosts.length > 0 ? [search.action] : []),
    historyAction,
    {icon: 'dots-vertical', label: 'More options', onPress: showMenu},
  ];

  return (
    <Screen>
      <AppHeader title="Network Sweep" actions={actions}>
        {search.field ?? (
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
            searchText={search.query}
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
