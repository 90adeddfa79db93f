export const QR_ARTICLES = [];
