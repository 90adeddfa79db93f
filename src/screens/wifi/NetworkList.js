import {useMemo} from 'react';

import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import FilterChips from '../../components/FilterChips';
import Footnote from '../../components/Footnote';
import {formatNumber} from '../../domain/text/numberFormat';
import {getAccessPointKey} from '../../domain/wifi/accessPoints';
import {selectAccessPoints} from '../../domain/wifi/selectAccessPoints';
import {buildBandOptions} from './buildBandOptions';

/**
 * Lists `accessPoints` as `listOptions` (see `useListOptions`) selects them.
 * The search field replaces `header` while it is open.
 */
const NetworkList = ({accessPoints, listOptions, header, ...listProps}) => {
  const {sortKey, search, setBand} = listOptions;
  const {isOpen: isSearching, query} = search;
  const matches = useMemo(
    () => selectAccessPoints(accessPoints, {query, sortKey}),
    [accessPoints, query, sortKey],
  );
  const bandOptions = buildBandOptions(matches).filter(
    option => option.count > 0,
  );
  const band = bandOptions.some(({value}) => value === listOptions.band)
    ? listOptions.band
    : null;

  return (
    <CardList
      // A new list starts at the top, where the search field is.
      key={isSearching ? 'search' : 'browse'}
      {...listProps}
      items={matches.filter(row => band === null || row.band === band)}
      getKey={getAccessPointKey}
      header={
        <>
          {search.field ?? header}
          {matches.length > 0 && (
            <FilterChips
              label="Band"
              options={[
                {value: null, label: `All · ${formatNumber(matches.length)}`},
                ...bandOptions,
              ]}
              value={band}
              onChange={setBand}
            />
          )}
        </>
      }
      emptyState={
        isSearching ? (
          <EmptyState
            icon="magnify"
            tone="neutral"
            title="No matching networks"
            message="Try part of a name, an address, a maker, or a word such as “open”."
          />
        ) : (
          <Footnote>No other networks are in range.</Footnote>
        )
      }
    />
  );
};

export default NetworkList;
