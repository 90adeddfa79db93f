const TrustedTab = () => null;

export default TrustedTab;
