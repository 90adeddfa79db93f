import LiveHostProfile from './LiveHostProfile';
import StoredHostProfile from './StoredHostProfile';

/** Takes `{hostId}`, or `{networkId, ip}` for a host that the running sweep has not stored yet. */
const HostProfileScreen = ({route}) => {
  const {hostId, networkId, ip} = route.params;

  return hostId ? (
    <StoredHostProfile key={hostId} hostId={hostId} />
  ) : (
    <LiveHostProfile networkId={networkId} ip={ip} />
  );
};

export default HostProfileScreen;
