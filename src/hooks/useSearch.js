import {useState} from 'react';

import SearchField from '../components/SearchField';

/** Returns a header `action` that opens and closes the search, its `field` (null while closed) and the `query`. */
export const useSearch = ({actionLabel, fieldLabel}) => {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');

  const closeSearch = () => {
    setQuery('');
    setIsOpen(false);
  };

  return {
    isOpen,
    query,
    closeSearch,
    action: isOpen
      ? {icon: 'close', label: 'Close search', onPress: closeSearch}
      : {icon: 'magnify', label: actionLabel, onPress: () => setIsOpen(true)},
    field: isOpen ? (
      <SearchField
        label={fieldLabel}
        autoFocus
        value={query}
        onChangeText={setQuery}
      />
    ) : null,
  };
};
