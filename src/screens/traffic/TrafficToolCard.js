const TrafficToolCard = () => null;

export default TrafficToolCard;
