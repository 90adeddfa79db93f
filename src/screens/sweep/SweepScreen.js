const SweepScreen = () => null;

export default SweepScreen;
