import Badge from '../../components/Badge';
import ObstacleNotice from '../../components/ObstacleNotice';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import {
  ALERT_CATEGORIES,
  isAlertCategoryEnabled,
} from '../../domain/settings/alertCategories';
import {getBlockedAlertsObstacle} from '../../domain/settings/getBlockedAlertsObstacle';
import {useGetBlockedAlertCategoriesQuery} from '../../store/settingsQueries';
import {useCheckPermissionQuery} from '../../store/systemQueries';
import {useCommand} from '../../store/useCommand';

const NotificationSettings = ({settings}) => {
  const {data: permissionStatus} = useCheckPermissionQuery('notifications');
  const {data: blockedCategories = []} = useGetBlockedAlertCategoriesQuery();
  const [updateSettings] = useCommand((services, changes) =>
    services.settings.updateSettings(changes),
  );
  const obstacle = getBlockedAlertsObstacle({
    settings,
    permissionStatus,
    blockedCategories,
  });

  const renderCategory = ([
    category,
    {settingKey, icon, label, description},
  ]) => {
    const isEnabled = isAlertCategoryEnabled(settings, category);
    const isBlocked = isEnabled && blockedCategories.includes(category);
    return (
      <SwitchRow
        key={category}
        icon={icon}
        title={label}
        titleBadge={isBlocked && <Badge tone="medium" label="Blocked" />}
        subtitle={description}
        value={isEnabled}
        disabled={!settings.notify}
        onChange={value => updateSettings({[settingKey]: value})}
      />
    );
  };

  return (
    <>
      {obstacle && <ObstacleNotice obstacle={obstacle} />}
      <RowGroup>
        <SwitchRow
          icon={settings.notify ? 'bell-outline' : 'bell-off-outline'}
          title="Alerts"
          subtitle={
            settings.notify
              ? 'Notify me when something is wrong'
              : 'Off. Checks still run and add findings'
          }
          value={settings.notify}
          onChange={notify => updateSettings({notify})}
        />
        {Object.entries(ALERT_CATEGORIES).map(renderCategory)}
      </RowGroup>
    </>
  );
};

export default NotificationSettings;
