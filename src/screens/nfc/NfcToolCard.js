const NfcToolCard = () => null;

export default NfcToolCard;
