import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {AUDIT_CHECKS} from '../../domain/audit/auditChecks';
import {isSideloaded} from '../../domain/audit/describeApps';
import {groupAppsByPermission} from '../../domain/audit/permissionGroups';
import {formatCount, formatNumber} from '../../domain/text/numberFormat';
import AuditAppRow from './AuditAppRow';

const PREVIEW_APP_COUNT = 3;

/** A result's permission groups or first few apps, each leading to the full list. */
const AuditAppsSection = ({result: {checkId, apps}, auditId}) => {
  const navigation = useNavigation();
  const {appListTitle, isGroupedByPermission} = AUDIT_CHECKS[checkId];

  const openAppList = groupId =>
    navigation.navigate('AuditApps', {auditId, checkId, groupId});

  const renderGroup = group => {
    const appCount = formatCount(group.apps.length, 'app');
    const sideloadedCount = group.apps.filter(isSideloaded).length;
    return (
      <ListRow
        key={group.id}
        icon={group.icon}
        tone={sideloadedCount > 0 ? 'medium' : 'primary'}
        title={group.label}
        subtitle={
          sideloadedCount > 0
            ? `${appCount} · ${sideloadedCount} sideloaded`
            : appCount
        }
        hasChevron
        onPress={() => openAppList(group.id)}
      />
    );
  };

  return (
    <>
      <SectionHeader
        title={appListTitle}
        actionLabel={
          apps.length > PREVIEW_APP_COUNT &&
          `See all ${formatNumber(apps.length)}`
        }
        onAction={() => openAppList(null)}
      />
      <RowGroup>
        {isGroupedByPermission
          ? groupAppsByPermission(apps).map(renderGroup)
          : apps
              .slice(0, PREVIEW_APP_COUNT)
              .map(app => <AuditAppRow key={app.packageName} app={app} />)}
      </RowGroup>
    </>
  );
};

export default AuditAppsSection;
