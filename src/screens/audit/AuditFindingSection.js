import FindingRow from '../../components/FindingRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {useGetAuditFindingQuery} from '../../store/auditQueries';

/** The row's open or ignored finding, which outlives a read that could not confirm it. */
const AuditFindingSection = ({checkId}) => {
  const {data: finding} = useGetAuditFindingQuery(checkId);
  if (!finding || finding.status === 'resolved') {
    return null;
  }

  return (
    <>
      <SectionHeader title="In your findings" />
      <RowGroup>
        <FindingRow finding={finding} />
      </RowGroup>
    </>
  );
};

export default AuditFindingSection;
