import {useState} from 'react';

import SearchField from '../../components/SearchField';

/** Returns the header's search `action`, its `field` (null while closed) and the `query`. */
export const useDeviceSearch = () => {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');

  const closeSearch = () => {
    setQuery('');
    setIsOpen(false);
  };

  return {
    query,
    closeSearch,
    action: isOpen
      ? {icon: 'close', label: 'Close search', onPress: closeSearch}
      : {
          icon: 'magnify',
          label: 'Search devices',
          onPress: () => setIsOpen(true),
        },
    field: isOpen ? (
      <SearchField
        label="Name, address or maker"
        autoFocus
        value={query}
        onChangeText={setQuery}
      />
    ) : null,
  };
};
