import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import ScrollContent from '../../components/ScrollContent';
import AlarmNotices from '../evilTwin/AlarmNotices';
import {getScanProblem} from './getScanProblem';

const NO_SURVEY = {
  icon: 'wifi',
  title: 'No survey yet',
  message: 'Scan to see the networks around you.',
};

const NoSurveyState = ({scan, isLoading}) => {
  if (scan.isScanning || isLoading) {
    return <LoadingState message="Looking for networks…" />;
  }
  const {icon, title, message} = getScanProblem(scan) ?? NO_SURVEY;

  return (
    <ScrollContent onRefresh={scan.scanNow}>
      <AlarmNotices />
      <EmptyState
        icon={icon}
        tone={scan.errorMessage ? 'medium' : 'primary'}
        title={title}
        message={message}
        actionLabel="Scan now"
        onAction={scan.scanNow}
      />
    </ScrollContent>
  );
};

export default NoSurveyState;
