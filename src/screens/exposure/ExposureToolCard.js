const ExposureToolCard = () => null;

export default ExposureToolCard;
