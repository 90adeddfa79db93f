import AppHeader from '../../components/AppHeader';
import ObstacleNotice from '../../components/ObstacleNotice';
import ObstacleState from '../../components/ObstacleState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {needsAddress} from '../../domain/portal/portalTrace';
import {useGetPortalStatusQuery} from '../../store/portalQueries';
import AddressForm from './AddressForm';
import {getHeaderColor} from './getHeaderColor';
import PortalActions from './PortalActions';
import PortalIntroduction from './PortalIntroduction';
import PortalProgress from './PortalProgress';
import PortalResult from './PortalResult';
import {usePortalCheck} from './usePortalCheck';

const CaptivePortalScreen = ({navigation}) => {
  const statusQuery = useGetPortalStatusQuery();
  const status = statusQuery.data;
  const {progress, obstacle, runCheck, cancelCheck, addressForm} =
    usePortalCheck();
  // The address form shows its own progress, so that it stays in view.
  const isProgressVisible = progress !== null && !addressForm.isPending;
  const historyAction = {
    icon: 'history',
    label: 'Past checks',
    onPress: () => navigation.navigate('PortalHistory'),
  };

  const renderContent = () => {
    if (status.obstacle) {
      return (
        <ScrollContent>
          <ObstacleState obstacle={status.obstacle} />
        </ScrollContent>
      );
    }
    if (isProgressVisible) {
      return (
        <PortalProgress
          ssid={status.link.ssid}
          progress={progress}
          onCancel={cancelCheck}
        />
      );
    }
    const notice = obstacle && <ObstacleNotice obstacle={obstacle} />;
    return status.check ? (
      <PortalResult key={status.check.id} check={status.check} notice={notice}>
        {needsAddress(status.check) && <AddressForm {...addressForm} />}
      </PortalResult>
    ) : (
      <PortalIntroduction link={status.link} notice={notice} />
    );
  };

  return (
    <Screen>
      <AppHeader
        title="Captive Portal"
        color={getHeaderColor(isProgressVisible ? null : status?.check)}
        actions={[historyAction]}
      />
      <QueryView query={statusQuery}>{renderContent}</QueryView>
      {status?.obstacle === null && !isProgressVisible && (
        <PortalActions
          check={status.check}
          isCheckingAddress={addressForm.isPending}
          onRun={runCheck}
          onCancel={cancelCheck}
        />
      )}
    </Screen>
  );
};

export default CaptivePortalScreen;
