import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import {
  getBlockingStatus,
  getExposureObstacle,
} from '../../domain/exposure/exposureObstacles';
import {useServices} from '../../store/RuntimeProvider';
import {useCommand} from '../../store/useCommand';
import {useGetConnectionQuery} from '../../store/wifiQueries';

const NOT_CHECKED_MESSAGES = {
  needs_internet: 'Not checked, because this phone is offline.',
  no_source: 'Not checked, because there is no source to ask.',
  error: 'Not checked. Nothing was saved.',
};

/** Runs a check and opens its result. Leaving the form cancels a running check. */
export const useExposureCheck = ({targetKind, sourceUrl, onChecked}) => {
  const navigation = useNavigation();
  const {cancelChecks} = useServices().exposure;
  const {data: {isOnline = true} = {}} = useGetConnectionQuery();
  const [outcome, setOutcome] = useState({});

  useFocusEffect(useCallback(() => cancelChecks, [cancelChecks]));
  useEffect(() => setOutcome({}), [isOnline, sourceUrl]);

  const [runCheck, isChecking] = useCommand(async ({exposure}, input) => {
    setOutcome({});
    Keyboard.dismiss();
    const {resultId, occurrenceCount, isCommon, ...nextOutcome} =
      targetKind === 'email'
        ? await exposure.checkEmail(input)
        : await exposure.checkPassword(input);
    setOutcome(nextOutcome);
    if (nextOutcome.status === 'done') {
      onChecked();
      navigation.navigate('ExposureResult', {
        resultId,
        occurrenceCount,
        isCommon,
      });
    }
  });

  return {
    runCheck,
    isChecking,
    hasFailed: outcome.status === 'error',
    inputError: outcome.message,
    notCheckedMessage: NOT_CHECKED_MESSAGES[outcome.status],
    obstacle:
      getExposureObstacle(outcome.reason ?? outcome.status) ??
      getExposureObstacle(getBlockingStatus({isOnline, sourceUrl})),
    clearOutcome: () => setOutcome({}),
  };
};
