import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {getAccessPointKey, isStaleRow} from '../../domain/wifi/accessPoints';
import {useAccessPointMarks} from '../evilTwin/useAccessPointMarks';
import AccessPointRow from './AccessPointRow';

/**
 * Returns a function that renders a marked row of `survey`. The row opens the
 * access point as it is now or, with `surveyId`, as that past survey saw it.
 */
export const useAccessPointRenderer = ({survey, surveyId}) => {
  const navigation = useNavigation();
  const getMark = useAccessPointMarks();

  const openAccessPoint = useCallback(
    accessPoint =>
      navigation.push('AccessPoint', {
        bssid: accessPoint.bssid,
        accessPointKey: getAccessPointKey(accessPoint),
        surveyId,
      }),
    [navigation, surveyId],
  );

  return accessPoint => (
    <AccessPointRow
      key={getAccessPointKey(accessPoint)}
      accessPoint={accessPoint}
      mark={getMark(accessPoint)}
      isStale={isStaleRow(accessPoint, survey.scannedAt)}
      onOpen={openAccessPoint}
    />
  );
};
