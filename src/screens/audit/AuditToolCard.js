const AuditToolCard = () => null;

export default AuditToolCard;
