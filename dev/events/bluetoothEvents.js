export const BLUETOOTH_EVENTS = [];
