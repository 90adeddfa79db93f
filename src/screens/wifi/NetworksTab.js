import {useMemo} from 'react';

import {formatNumber} from '../../domain/text/numberFormat';
import {findConnectedAccessPoint} from '../../domain/wifi/accessPoints';
import {getConnectedProfile} from '../../domain/wifi/assessLinkSecurity';
import AlarmNotices from '../evilTwin/AlarmNotices';
import ConnectedSection from './ConnectedSection';
import LinkRow from './LinkRow';
import NetworkList from './NetworkList';
import ScanProblemNotice from './ScanProblemNotice';
import SurveyAgeHeader from './SurveyAgeHeader';
import {useAccessPointRenderer} from './useAccessPointRenderer';

const NetworksTab = ({survey, link, scan, listOptions}) => {
  const renderRow = useAccessPointRenderer({survey});
  const {accessPoints} = survey;
  const connectedRow = findConnectedAccessPoint(accessPoints, link);
  const nearbyRows = useMemo(
    () => accessPoints.filter(row => row !== connectedRow),
    [accessPoints, connectedRow],
  );

  return (
    <NetworkList
      accessPoints={listOptions.search.isOpen ? accessPoints : nearbyRows}
      listOptions={listOptions}
      renderRow={renderRow}
      isRefreshing={scan.isRefreshing}
      onRefresh={scan.scanNow}
      header={
        <>
          <AlarmNotices />
          <ScanProblemNotice scan={scan} />
          {link && (
            <ConnectedSection>
              {connectedRow ? (
                renderRow({
                  ...connectedRow,
                  profile: getConnectedProfile(link, accessPoints),
                })
              ) : (
                <LinkRow link={link} />
              )}
            </ConnectedSection>
          )}
          <SurveyAgeHeader
            title={`${formatNumber(nearbyRows.length)} nearby`}
            survey={survey}
            isScanning={scan.isScanning}
          />
        </>
      }
    />
  );
};

export default NetworksTab;
