export const NFC_SCREENS = {};
