export const BLUETOOTH_ARTICLES = [];
