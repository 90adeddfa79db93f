export const QR_SCREENS = {};
