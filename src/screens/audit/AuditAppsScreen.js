import {useState} from 'react';

import AppHeader from '../../components/AppHeader';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import {AUDIT_CHECKS} from '../../domain/audit/auditChecks';
import {filterApps} from '../../domain/audit/filterApps';
import {PERMISSION_GROUPS} from '../../domain/audit/permissionGroups';
import {formatCount} from '../../domain/text/numberFormat';
import {useGetAuditResultQuery} from '../../store/auditQueries';
import AuditAppRow from './AuditAppRow';

const NO_MATCH_STATE = {
  icon: 'magnify',
  title: 'No matching apps',
  message: 'Try another part of the app’s name.',
};

const NO_APPS_STATE = {
  icon: 'check',
  tone: 'pass',
  title: 'No apps left',
  message: 'Nothing belongs on this list any more.',
};

const AuditAppsScreen = ({route}) => {
  const {auditId, checkId, groupId} = route.params;
  const {appListTitle, isGroupedByPermission} = AUDIT_CHECKS[checkId];
  const resultQuery = useGetAuditResultQuery({auditId, checkId});
  const [searchText, setSearchText] = useState('');

  const renderList = apps => (
    <CardList
      items={apps}
      getKey={app => app.packageName}
      renderRow={app => (
        <AuditAppRow app={app} showsPermissions={isGroupedByPermission} />
      )}
      header={
        <>
          <SearchField
            label="Search apps"
            value={searchText}
            onChangeText={setSearchText}
          />
          {apps.length > 0 && (
            <Footnote>{`${formatCount(apps.length, 'app')} · tap to manage in Settings`}</Footnote>
          )}
        </>
      }
      emptyState={
        <EmptyState {...(searchText ? NO_MATCH_STATE : NO_APPS_STATE)} />
      }
    />
  );

  return (
    <Screen>
      <AppHeader
        title={groupId ? PERMISSION_GROUPS[groupId].label : appListTitle}
      />
      <QueryView query={resultQuery} missingTitle="This audit was deleted">
        {({apps}) => renderList(filterApps(apps, {groupId, searchText}))}
      </QueryView>
    </Screen>
  );
};

export default AuditAppsScreen;
