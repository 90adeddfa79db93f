import {useDeferredValue, useState} from 'react';

import AppHeader from '../../components/AppHeader';
import FilterChips from '../../components/FilterChips';
import Notice from '../../components/Notice';
import {formatNumber} from '../../domain/text/numberFormat';
import {getSessionNotices} from '../../domain/traffic/sessionNotices';
import {useSearch} from '../../hooks/useSearch';
import AppList from './AppList';
import ConnectionList from './ConnectionList';
import NoConnectionsState from './NoConnectionsState';
import SessionSummary from './SessionSummary';

const buildViewOptions = ({flaggedCount}) => [
  {value: 'all', label: 'All'},
  {value: 'flagged', label: `Flagged ${formatNumber(flaggedCount)}`},
  {value: 'apps', label: 'By app'},
];

/** The header and lists of one running or finished session. `action` follows Search in the header. */
const SessionView = ({title, session, action}) => {
  const [view, setView] = useState('all');
  const search = useSearch({
    actionLabel: 'Search connections',
    fieldLabel: 'Site, app, address or port',
  });
  const query = useDeferredValue(search.query.trim());

  // Warnings qualify every view. Explanations are shown once, above All.
  const notices = getSessionNotices(session).filter(
    notice => view === 'all' || notice.tone === 'medium',
  );
  const header = (
    <>
      {!search.isOpen && <SessionSummary session={session} />}
      <FilterChips
        label="Show"
        options={buildViewOptions(session)}
        value={view}
        onChange={setView}
      />
      {!search.isOpen &&
        notices.map(notice => <Notice key={notice.icon} {...notice} />)}
    </>
  );
  const List = view === 'apps' ? AppList : ConnectionList;

  return (
    <>
      <AppHeader title={title} actions={[search.action, action]}>
        {search.field}
      </AppHeader>
      <List
        session={session}
        filter={{query, isFlaggedOnly: view === 'flagged'}}
        header={header}
        emptyState={
          <NoConnectionsState session={session} view={view} query={query} />
        }
      />
    </>
  );
};

export default SessionView;
