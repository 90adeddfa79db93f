export const NFC_ARTICLES = [];
