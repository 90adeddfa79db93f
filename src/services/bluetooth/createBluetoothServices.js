export const createBluetoothServices = () => ({});
