export const NFC_EVENTS = [];
