import Button from '../../components/Button';
import {useTrustFlow} from './useTrustFlow';

const TrustNetworkAction = () => {
  const {modals, trustableLink, startTrusting} = useTrustFlow();

  return (
    <>
      {trustableLink && (
        <Button
          variant="secondary"
          icon="shield-check-outline"
          label="Trust this network"
          onPress={startTrusting}
        />
      )}
      {modals}
    </>
  );
};

export default TrustNetworkAction;
