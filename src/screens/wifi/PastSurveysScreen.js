import {useState} from 'react';

import AppHeader from '../../components/AppHeader';
import CardList from '../../components/CardList';
import DeleteButton from '../../components/DeleteButton';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {formatDateTime} from '../../domain/time/timeFormat';
import {MINUTE_MS} from '../../domain/time/units';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetSurveySummariesQuery} from '../../store/wifiQueries';
import {describeSurvey} from './describeSurvey';

const PastSurveysScreen = ({navigation}) => {
  const now = useNow(MINUTE_MS);
  const [limit, raiseLimit] = usePageLimit();
  const surveysQuery = useGetSurveySummariesQuery(limit);
  const [isDeletingAll, setIsDeletingAll] = useState(false);

  const [deleteDialog, confirmDelete] = useDeletion(
    {title: 'Delete this survey?'},
    ({wifi}, id) => wifi.deleteSurvey(id),
  );
  const [deleteAllDialog, confirmDeleteAll] = useDeletion(
    {
      title: 'Delete all surveys?',
      message:
        'Signal history goes with them. Your trusted networks and findings stay.',
    },
    ({wifi}) => {
      setIsDeletingAll(true);
      return wifi.deleteAllSurveys().finally(() => setIsDeletingAll(false));
    },
  );
  const deleteAllAction = {
    icon: 'delete-sweep-outline',
    label: 'Delete all surveys',
    onPress: confirmDeleteAll,
  };

  const renderRow = survey => (
    <ListRow
      icon="wifi"
      title={formatDateTime(survey.scannedAt, now)}
      subtitle={describeSurvey(survey)}
      onPress={() => navigation.navigate('PastSurvey', {surveyId: survey.id})}
      control={
        <DeleteButton
          label="Delete survey"
          onPress={() => confirmDelete(survey.id)}
        />
      }
    />
  );

  return (
    <Screen>
      <AppHeader
        title="Past surveys"
        actions={surveysQuery.data?.length > 0 ? [deleteAllAction] : []}
      />
      <QueryView query={surveysQuery}>
        {surveys =>
          isDeletingAll ? (
            <LoadingState message="Deleting surveys…" />
          ) : (
            <CardList
              items={surveys}
              renderRow={renderRow}
              onEndReached={() => raiseLimit(surveys.length)}
              emptyState={
                <EmptyState
                  icon="history"
                  title="No past surveys"
                  message="Each Wi-Fi scan is kept here, so you can look back at what was in range."
                  actionLabel="Back to Wi-Fi Survey"
                  onAction={() => navigation.goBack()}
                />
              }
            />
          )
        }
      </QueryView>
      {deleteDialog}
      {deleteAllDialog}
    </Screen>
  );
};

export default PastSurveysScreen;
