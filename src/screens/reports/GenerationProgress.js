import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import ScrollContent from '../../components/ScrollContent';
import {FINAL_PROGRESS} from '../../domain/reports/reportProgress';
import {useLiveState} from '../../store/liveSlice';
import {useCommand} from '../../store/useCommand';

const GenerationProgress = () => {
  const progress = useLiveState('report') ?? FINAL_PROGRESS;
  const [cancelReport, isCancelling] = useCommand(({reports}) =>
    reports.cancelReport(),
  );

  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="file-chart-outline"
          title="Generating your report"
          message="It’s made on this phone. Nothing is uploaded.">
          <ProgressBar label="Report progress" fraction={progress.fraction} />
          <AppText variant="secondary" color="textMuted" isCentered>
            {progress.label}
          </AppText>
        </EmptyState>
      </ScrollContent>
      <ActionBar>
        <Button
          variant="secondary"
          label="Cancel"
          isLoading={isCancelling}
          onPress={cancelReport}
        />
      </ActionBar>
    </>
  );
};

export default GenerationProgress;
