const HARDWARE_LABELS = {
  hasWifi: 'Wi-Fi',
  hasBle: 'Bluetooth Low Energy',
  hasClassicBluetooth: 'Classic Bluetooth',
  hasNfc: 'NFC reader',
  hasCamera: 'Camera',
};

/** Missing hardware is no risk, so the row passes whenever it could be read. */
export const evaluateHardware = ({hardware}) => {
  const features = Object.keys(HARDWARE_LABELS);
  const availableCount = features.filter(feature => hardware[feature]).length;
  return {
    status: 'pass',
    summary: `${availableCount} of ${features.length} features available`,
    title: `Picket can use ${availableCount} of ${features.length} features`,
    detail:
      'A missing feature is no security risk. It only turns off the tools that need it.',
    evidenceRows: features.map(feature => ({
      label: HARDWARE_LABELS[feature],
      value: hardware[feature] ? 'Available' : 'Not available',
    })),
  };
};
