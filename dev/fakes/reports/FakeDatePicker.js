const FakeDatePicker = () => null;

export default FakeDatePicker;
