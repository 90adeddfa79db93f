import AppText from '../../components/AppText';
import ArticleRow from '../../components/ArticleRow';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {SEVERITIES, SEVERITY_PENALTIES} from '../../domain/findings/severity';
import {MAX_SCORE} from '../../domain/grade/calculateGrade';
import {formatCount, formatNumber} from '../../domain/text/numberFormat';
import {useCountFindingsBySeverityQuery} from '../../store/findingQueries';

const ScoreBreakdown = ({grade}) => {
  const {data: openCounts = {}} = useCountFindingsBySeverityQuery('open');
  const penalizedSeverities = SEVERITIES.filter(
    severity => openCounts[severity] > 0 && SEVERITY_PENALTIES[severity] > 0,
  );

  return (
    <RowGroup>
      <ListRow
        title="Everyone starts with"
        trailing={<AppText>{MAX_SCORE}</AppText>}
      />
      {penalizedSeverities.map(severity => (
        <ListRow
          key={severity}
          title={formatCount(openCounts[severity], `${severity} finding`)}
          subtitle={`${SEVERITY_PENALTIES[severity]} points each`}
          trailing={
            <Badge
              tone={severity}
              label={formatNumber(
                -openCounts[severity] * SEVERITY_PENALTIES[severity],
              )}
            />
          }
        />
      ))}
      <ListRow
        title="Your score"
        subtitle={grade.score === 0 && 'It never drops below 0'}
        trailing={<AppText variant="title">{grade.score}</AppText>}
      />
      <ArticleRow articleId="grade" />
    </RowGroup>
  );
};

export default ScoreBreakdown;
