import Button from '../../components/Button';
import {useHasLiveState} from '../../store/liveSlice';
import {useRunGrade} from './useRunGrade';

/** Starts a grade. While one runs, `GradeProgress` offers to cancel it. */
const RunGradeButton = ({label, onGraded}) => {
  const isRunning = useHasLiveState('grade');
  const [dialogs, runGrade] = useRunGrade(onGraded);

  return (
    <>
      <Button
        variant="header"
        icon="radar"
        label={isRunning ? 'Checking…' : label}
        isLoading={isRunning}
        onPress={runGrade}
      />
      {dialogs}
    </>
  );
};

export default RunGradeButton;
