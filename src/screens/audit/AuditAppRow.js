import {memo} from 'react';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import {PERMISSION_GROUPS} from '../../domain/audit/permissionGroups';
import {useCommand} from '../../store/useCommand';

const ORIGIN_BADGES = {
  system: {tone: 'neutral', label: 'Built in'},
  sideloaded: {tone: 'medium', label: 'Sideloaded'},
};

const listPermissions = app =>
  app.permissionGroupIds
    .map(groupId => PERMISSION_GROUPS[groupId].label)
    .join(' · ');

const AuditAppRow = ({app, showsPermissions = false}) => {
  const [openAppSettings] = useCommand(({audit}) =>
    audit.openAppSettings(app.packageName),
  );
  const badge = ORIGIN_BADGES[app.origin];

  return (
    <ListRow
      title={app.label}
      titleBadge={badge && <Badge {...badge} />}
      subtitle={showsPermissions && listPermissions(app)}
      trailing={<Icon name="open-in-new" size={18} color="textMuted" />}
      accessibilityHint="Opens this app’s page in Settings"
      onPress={openAppSettings}>
      <AppText variant="caption" color="textMuted" isMonospace>
        {app.packageName}
      </AppText>
    </ListRow>
  );
};

export default memo(AuditAppRow);
