import {useState} from 'react';

import AppHeader from '../../components/AppHeader';
import CardList from '../../components/CardList';
import FilterChips from '../../components/FilterChips';
import FindingRow from '../../components/FindingRow';
import HeaderTabs from '../../components/HeaderTabs';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {
  SEVERITIES,
  SEVERITY_LABELS,
  sumSeverityCounts,
} from '../../domain/findings/severity';
import {formatNumber} from '../../domain/text/numberFormat';
import {usePageLimit} from '../../hooks/usePageLimit';
import {
  useCountFindingsBySeverityQuery,
  useGetFindingSummariesQuery,
} from '../../store/findingQueries';
import NoFindingsState from './NoFindingsState';

const STATUS_TABS = [
  {value: 'open', label: 'Open'},
  {value: 'resolved', label: 'Resolved'},
  {value: 'ignored', label: 'Ignored'},
];

const buildSeverityOptions = counts => [
  {value: null, label: `All ${formatNumber(sumSeverityCounts(counts))}`},
  ...SEVERITIES.filter(severity => counts[severity] > 0).map(severity => ({
    value: severity,
    label: `${SEVERITY_LABELS[severity]} ${formatNumber(counts[severity])}`,
  })),
];

const FindingsScreen = () => {
  const [status, setStatus] = useState('open');
  const [selectedSeverity, setSelectedSeverity] = useState(null);
  const [limit, raiseLimit] = usePageLimit();

  const {data: counts = {}} = useCountFindingsBySeverityQuery(status);
  const severity = counts[selectedSeverity] > 0 ? selectedSeverity : null;
  const findingsQuery = useGetFindingSummariesQuery({status, severity, limit});

  return (
    <Screen>
      <AppHeader
        title="Findings"
        tabs={
          <HeaderTabs
            options={STATUS_TABS}
            value={status}
            onChange={setStatus}
          />
        }
      />
      <QueryView query={findingsQuery}>
        {findings => (
          <CardList
            items={findings}
            renderRow={finding => <FindingRow finding={finding} />}
            header={
              findings.length > 0 && (
                <FilterChips
                  label="Severity"
                  options={buildSeverityOptions(counts)}
                  value={severity}
                  onChange={setSelectedSeverity}
                />
              )
            }
            emptyState={<NoFindingsState status={status} />}
            onEndReached={() => raiseLimit(findings.length)}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default FindingsScreen;
