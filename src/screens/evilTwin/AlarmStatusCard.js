const AlarmStatusCard = () => null;

export default AlarmStatusCard;
