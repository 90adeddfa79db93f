import {useState} from 'react';

const PAGE_SIZE = 100;

/**
 * Returns the row limit for a list query, and a function for `onEndReached`
 * that raises it if the list's `rowCount` has reached it.
 */
export const usePageLimit = () => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const raiseLimit = rowCount => {
    if (rowCount >= limit) {
      setLimit(limit + PAGE_SIZE);
    }
  };
  return [limit, raiseLimit];
};
