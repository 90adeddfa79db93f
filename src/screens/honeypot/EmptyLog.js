import {useNavigation} from '@react-navigation/native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import ScrollContent from '../../components/ScrollContent';
import {useGetHoneypotStatusQuery} from '../../store/honeypotQueries';

const TITLE = 'The log is empty';

const EmptyLog = () => {
  const navigation = useNavigation();
  const statusQuery = useGetHoneypotStatusQuery();

  const renderState = ({decoys, ip}) => {
    const decoy = decoys.find(({status}) => status === 'listening');
    return decoy ? (
      <EmptyState
        icon="beehive-outline"
        tone="pass"
        title={TITLE}
        message="To test a decoy, open this address on another device on the same Wi-Fi. No page loads, but the visit appears here.">
        <Card>
          <AppText isMonospace isCentered selectable>
            {`http://${ip}:${decoy.port}`}
          </AppText>
        </Card>
      </EmptyState>
    ) : (
      <EmptyState
        icon="beehive-off-outline"
        title={TITLE}
        message="Connections appear here once a decoy is listening."
        actionLabel="See your decoys"
        onAction={() => navigation.navigate('Honeypot', undefined, {pop: true})}
      />
    );
  };

  return (
    <QueryView query={statusQuery}>
      {status => <ScrollContent>{renderState(status)}</ScrollContent>}
    </QueryView>
  );
};

export default EmptyLog;
