import {useState} from 'react';

import {HOST_SORT_ORDERS} from '../../domain/hosts/hostList';
import {formatCount} from '../../domain/text/numberFormat';
import {useOptionSheet} from '../../hooks/useOptionSheet';
import {useCommand} from '../../store/useCommand';
import NetworkDetailsSheet from './NetworkDetailsSheet';

/** Returns sheet elements to render, and a handler that opens the Network tab's menu. */
export const useInventoryMenu = ({
  target,
  inventory,
  sortOrder,
  onSortOrderChange,
}) => {
  const [optionSheet, showOptions] = useOptionSheet();
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const [shareHosts] = useCommand(({hosts}) =>
    hosts.shareHostsAsCsv(inventory.hosts),
  );
  const hostCount = inventory.hosts.length;

  const showSortOrders = () =>
    showOptions({
      title: 'Sort by',
      options: Object.entries(HOST_SORT_ORDERS).map(([key, {icon, label}]) => ({
        icon,
        label,
        isSelected: key === sortOrder,
        onSelect: () => onSortOrderChange(key),
      })),
    });

  const listOptions = [
    {
      icon: 'sort',
      label: 'Sort by',
      description: HOST_SORT_ORDERS[sortOrder].label,
      onSelect: showSortOrders,
    },
    {
      icon: 'file-delimited-outline',
      label: 'Share as CSV',
      description: `${formatCount(hostCount, 'device')}, with your names and notes`,
      onSelect: shareHosts,
    },
  ];
  const detailsOption = {
    icon: 'ip-network-outline',
    label: 'Network details',
    description: 'Gateway, DNS and address range',
    onSelect: () => setAreDetailsVisible(true),
  };

  const showMenu = () =>
    showOptions({
      title: 'This network',
      options:
        hostCount > 0 ? [...listOptions, detailsOption] : [detailsOption],
    });

  const sheets = (
    <>
      {optionSheet}
      <NetworkDetailsSheet
        target={target}
        isVisible={areDetailsVisible}
        onClose={() => setAreDetailsVisible(false)}
      />
    </>
  );
  return [sheets, showMenu];
};
