import {useNavigation} from '@react-navigation/native';

import FindingRow from '../../components/FindingRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {useGetFindingSummariesQuery} from '../../store/findingQueries';

const TOP_FINDINGS_FILTER = {status: 'open', limit: 3};

/** The open findings that cost the most. Without a `grade`, no findings is not good news. */
const TopFindings = ({grade}) => {
  const navigation = useNavigation();
  const {data: findings} = useGetFindingSummariesQuery(TOP_FINDINGS_FILTER);

  if (!findings || (findings.length === 0 && !grade)) {
    return null;
  }
  if (findings.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="check-circle-outline"
          tone={grade.isPartial ? 'neutral' : 'pass'}
          title="No open findings"
          subtitle={
            grade.isPartial
              ? 'In the checks that ran'
              : 'Nothing needs fixing right now'
          }
        />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeader
        title="Fix these first"
        actionLabel="All findings"
        onAction={() =>
          navigation.navigate('Tabs', {screen: 'Findings'}, {pop: true})
        }
      />
      <RowGroup>
        {findings.map(finding => (
          <FindingRow key={finding.id} finding={finding} />
        ))}
      </RowGroup>
    </>
  );
};

export default TopFindings;
