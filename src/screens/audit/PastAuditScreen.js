import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useGetAuditQuery} from '../../store/auditQueries';
import AuditChecklist from './AuditChecklist';
import AuditSummary from './AuditSummary';

const PastAuditScreen = ({route}) => {
  const now = useNow();
  const auditQuery = useGetAuditQuery(route.params.auditId);

  return (
    <Screen>
      <AppHeader title="Past audit" />
      <QueryView query={auditQuery} missingTitle="This audit was deleted">
        {audit => (
          <ScrollContent>
            <AuditSummary
              audit={audit}
              timeLabel={formatDateTime(audit.checkedAt, now)}
            />
            <AuditChecklist results={audit.results} auditId={audit.id} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default PastAuditScreen;
