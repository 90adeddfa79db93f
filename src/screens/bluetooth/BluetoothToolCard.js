const BluetoothToolCard = () => null;

export default BluetoothToolCard;
