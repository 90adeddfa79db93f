export const createBluetoothFakes = () => ({});
