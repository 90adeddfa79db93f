export const QR_EVENTS = [];
