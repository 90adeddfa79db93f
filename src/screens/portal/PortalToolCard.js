const PortalToolCard = () => null;

export default PortalToolCard;
