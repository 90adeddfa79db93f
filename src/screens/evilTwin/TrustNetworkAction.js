const TrustNetworkAction = () => null;

export default TrustNetworkAction;
