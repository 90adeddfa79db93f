const QrToolCard = () => null;

export default QrToolCard;
