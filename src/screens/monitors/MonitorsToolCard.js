const MonitorsToolCard = () => null;

export default MonitorsToolCard;
