const WifiScreen = () => null;

export default WifiScreen;
