export const BLUETOOTH_SCREENS = {};
