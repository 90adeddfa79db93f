import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import {useNow} from '../../hooks/useNow';
import ReportRow from './ReportRow';
import {useReportActions} from './useReportActions';

const ReportList = ({reports, onEndReached, onCreate}) => {
  const now = useNow();
  const {dialogs, shareReport, confirmDeletion} = useReportActions();
  const hasReports = reports.length > 0;

  return (
    <>
      <CardList
        items={reports}
        renderRow={report => (
          <ReportRow
            report={report}
            now={now}
            onShare={() => shareReport(report.id)}
            onDelete={() => confirmDeletion(report.id)}
          />
        )}
        onEndReached={onEndReached}
        footer={
          hasReports && (
            <Footnote icon="lock-outline">
              Reports stay on this phone until you share them.
            </Footnote>
          )
        }
        emptyState={
          <EmptyState
            icon="file-chart-outline"
            title="No reports yet"
            message="Turn your grade, findings and devices into a PDF for a client, a ticket or your own records."
            actionLabel="New report"
            onAction={onCreate}
          />
        }
      />
      {hasReports && (
        <ActionBar>
          <Button icon="plus" label="New report" onPress={onCreate} />
        </ActionBar>
      )}
      {dialogs}
    </>
  );
};

export default ReportList;
