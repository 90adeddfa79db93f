import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useHasLiveState} from '../../store/liveSlice';
import {useGetReportsQuery} from '../../store/reportQueries';
import GenerationProgress from './GenerationProgress';
import ReportList from './ReportList';

const ReportsScreen = ({navigation}) => {
  const [limit, raiseLimit] = usePageLimit();
  const reportsQuery = useGetReportsQuery(limit);
  const isGenerating = useHasLiveState('report');

  return (
    <Screen>
      <AppHeader title="Reports" />
      {isGenerating ? (
        <GenerationProgress />
      ) : (
        <QueryView query={reportsQuery}>
          {reports => (
            <ReportList
              reports={reports}
              onEndReached={() => raiseLimit(reports.length)}
              onCreate={() => navigation.navigate('NewReport')}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
};

export default ReportsScreen;
