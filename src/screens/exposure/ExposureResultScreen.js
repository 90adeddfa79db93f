import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {getExposureVerdict} from '../../domain/exposure/exposureLabels';
import {useDeletion} from '../../hooks/useDeletion';
import {useGetExposureResultQuery} from '../../store/exposureQueries';
import ExposureResultContent from './ExposureResultContent';
import {RESULT_DELETION} from './resultDeletion';

const ExposureResultScreen = ({navigation, route}) => {
  const {resultId, occurrenceCount = 0, isCommon = false} = route.params;
  const resultQuery = useGetExposureResultQuery(resultId);
  const verdict = resultQuery.data && getExposureVerdict(resultQuery.data);
  const headerColor = verdict?.tone === 'high' ? 'alarmHeader' : 'header';

  const [deleteDialog, confirmDelete] = useDeletion(
    RESULT_DELETION,
    async ({exposure}) => {
      await exposure.deleteResult(resultId);
      navigation.goBack();
    },
  );
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete result',
    onPress: confirmDelete,
  };

  return (
    <Screen>
      <AppHeader
        title="Result"
        color={headerColor}
        actions={verdict ? [deleteAction] : []}
      />
      <QueryView query={resultQuery} missingTitle="This result was deleted">
        {result => (
          <ExposureResultContent
            result={result}
            occurrenceCount={occurrenceCount}
            isCommon={isCommon}
            headerColor={headerColor}
          />
        )}
      </QueryView>
      {deleteDialog}
    </Screen>
  );
};

export default ExposureResultScreen;
