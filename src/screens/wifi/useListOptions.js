import {useState} from 'react';

import {useOptionSheet} from '../../hooks/useOptionSheet';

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
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');
  const [sortSheet, showOptions] = useOptionSheet();

  const toggleSearch = () => {
    setQuery('');
    setIsSearching(!isSearching);
  };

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
    isSearching
      ? {icon: 'close', label: 'Close search', onPress: toggleSearch}
      : {icon: 'magnify', label: 'Search networks', onPress: toggleSearch},
    {icon: 'sort-variant', label: 'Sort networks', onPress: chooseSortKey},
  ];

  return {
    sortKey,
    band,
    setBand,
    isSearching,
    query,
    setQuery,
    headerActions,
    sortSheet,
  };
};
