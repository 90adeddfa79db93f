import ObstacleNotice from '../../components/ObstacleNotice';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import CompletedCheckRow from './CompletedCheckRow';

/** What a grade did not check, with each fix, and what it did. */
const GradeCoverage = ({grade: {skippedChecks, completedChecks}}) => (
  <>
    {skippedChecks.length > 0 && <SectionHeader title="Not checked" />}
    {skippedChecks.map(({name, obstacle}) => (
      <ObstacleNotice
        key={`${name} ${obstacle.code}`}
        obstacle={{
          ...obstacle,
          title: name,
          message: `${obstacle.title}. ${obstacle.message}`,
        }}
      />
    ))}
    {completedChecks.length > 0 && (
      <>
        <SectionHeader title="Checked" />
        <RowGroup>
          {completedChecks.map(({checkId, summary}) => (
            <CompletedCheckRow
              key={checkId}
              checkId={checkId}
              summary={summary}
            />
          ))}
        </RowGroup>
      </>
    )}
  </>
);

export default GradeCoverage;
