import ActionBar from '../../components/ActionBar';
import AppHeader from '../../components/AppHeader';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {AUDIT_CHECKS} from '../../domain/audit/auditChecks';
import {useGetAuditResultQuery} from '../../store/auditQueries';
import {useServices} from '../../store/RuntimeProvider';
import {useCommand} from '../../store/useCommand';
import AuditCheckContent from './AuditCheckContent';

const AuditCheckScreen = ({route}) => {
  const {auditId, checkId} = route.params;
  const {name, shortcut} = AUDIT_CHECKS[checkId];
  const {os} = useServices().system;
  const resultQuery = useGetAuditResultQuery({auditId, checkId});
  const [openSettings] = useCommand(({system}) =>
    system.openSettingsPage(shortcut.page),
  );
  // iOS has no public link to a specific system setting.
  const shortcutLabel = os === 'ios' ? 'Open Settings' : shortcut.label;

  return (
    <Screen>
      <AppHeader title={name} />
      <QueryView query={resultQuery} missingTitle="This audit was deleted">
        {result => <AuditCheckContent result={result} auditId={auditId} />}
      </QueryView>
      {resultQuery.data && (
        <ActionBar>
          <Button
            variant={
              resultQuery.data.status === 'pass' ? 'secondary' : 'primary'
            }
            icon="cog-outline"
            label={shortcutLabel}
            onPress={openSettings}
          />
        </ActionBar>
      )}
    </Screen>
  );
};

export default AuditCheckScreen;
