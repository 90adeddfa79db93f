const HoneypotToolCard = () => null;

export default HoneypotToolCard;
