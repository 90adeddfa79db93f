export const QR_SCHEMA = [];
