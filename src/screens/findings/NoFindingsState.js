import {useNavigation} from '@react-navigation/native';

import EmptyState from '../../components/EmptyState';
import {useGetCurrentGradeQuery} from '../../store/gradeQueries';

const CLOSED_STATES = {
  resolved: {
    icon: 'check-all',
    title: 'Nothing resolved yet',
    message:
      'Findings move here once they are fixed, or when you resolve them.',
  },
  ignored: {
    icon: 'eye-off-outline',
    title: 'Nothing ignored',
    message:
      'Ignore a finding to keep it out of your grade. It will wait here.',
  },
};

const NoFindingsState = ({status}) => {
  const navigation = useNavigation();
  const {data: grade} = useGetCurrentGradeQuery();

  if (status !== 'open') {
    return <EmptyState tone="neutral" {...CLOSED_STATES[status]} />;
  }
  if (!grade) {
    return (
      <EmptyState
        icon="clipboard-text-search-outline"
        title="No findings yet"
        message="Run a grade, and anything worth fixing will be listed here."
        actionLabel="Go to Home"
        onAction={() => navigation.navigate('Home')}
      />
    );
  }
  return (
    <EmptyState
      icon={grade.isPartial ? 'progress-alert' : 'shield-check-outline'}
      tone={grade.isPartial ? 'neutral' : 'pass'}
      title="No open findings"
      message={
        grade.isPartial
          ? 'Some checks didn’t run, so there may be more to find.'
          : 'Nothing needs fixing right now.'
      }
      actionLabel="See what was checked"
      onAction={() => navigation.navigate('GradeResult')}
    />
  );
};

export default NoFindingsState;
