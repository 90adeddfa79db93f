const WatchStatusCard = () => null;

export default WatchStatusCard;
