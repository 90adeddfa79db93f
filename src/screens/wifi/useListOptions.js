import {useState} from 'react';

import {useOptionSheet} from '../../hooks/useOptionSheet';
import {useSearch} from '../../hooks/useSearch';

const SORT_OPTIONS = [
  {
    key: 'signal',
    icon: 'wifi-strength-3',
    label: 'Signal',
    description: 'Strongest first',
  },
  {
    key: 'name',
    icon: 'sort-alphabetical-variant',
    label: 'Name',
    description: 'A to Z',
  },
  {
    key: 'channel',
    icon: 'chart-bar',
    label: 'Channel',
    description: 'By band, then by channel',
  },
  {
    key: 'security',
    icon: 'lock-outline',
    label: 'Security',
    description: 'Weakest first',
  },
];

/**
 * Holds the search, band and sort order of a `NetworkList`. The screen puts
 * `headerActions` in its header and renders `sortSheet`.
 */
export const useListOptions = () => {
  const [sortKey, setSortKey] = useState('signal');
  const [band, setBand] = useState(null);
  const search = useSearch({
    actionLabel: 'Search networks',
    fieldLabel: 'Name, address or maker',
  });
  const [sortSheet, showOptions] = useOptionSheet();

  const chooseSortKey = () =>
    showOptions({
      title: 'Sort networks by',
      options: SORT_OPTIONS.map(option => ({
        ...option,
        isSelected: option.key === sortKey,
        onSelect: () => setSortKey(option.key),
      })),
    });

  const headerActions = [
    search.action,
    {icon: 'sort-variant', label: 'Sort networks', onPress: chooseSortKey},
  ];

  return {
    sortKey,
    band,
    setBand,
    search,
    headerActions,
    sortSheet,
  };
};
