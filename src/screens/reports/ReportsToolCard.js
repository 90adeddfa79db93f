const ReportsToolCard = () => null;

export default ReportsToolCard;
