export const NFC_SCHEMA = [];
