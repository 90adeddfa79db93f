export const BLUETOOTH_SCHEMA = [];
