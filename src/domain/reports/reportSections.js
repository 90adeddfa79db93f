/**
 * The optional sections, in print order. A personal section is about the phone's
 * owner and belongs to no network.
 */
export const REPORT_SECTIONS = {
  findings: {
    title: 'Findings',
    icon: 'alert-octagon-outline',
    isPersonal: false,
  },
  evilTwin: {
    title: 'Evil-twin incidents',
    icon: 'access-point',
    isPersonal: false,
  },
  wifi: {title: 'Wi-Fi channels', icon: 'chart-bar', isPersonal: false},
  hosts: {title: 'Devices', icon: 'lan', isPersonal: false},
  guardian: {
    title: 'Guardian changes',
    icon: 'shield-sync-outline',
    isPersonal: false,
  },
  honeypot: {title: 'Honeypot', icon: 'beehive-outline', isPersonal: false},
  portal: {title: 'Captive portal', icon: 'web-check', isPersonal: false},
  audit: {title: 'Device audit', icon: 'cellphone-lock', isPersonal: true},
  traffic: {title: 'Traffic', icon: 'swap-vertical', isPersonal: true},
  bluetooth: {title: 'Bluetooth', icon: 'bluetooth', isPersonal: true},
  qr: {title: 'QR codes', icon: 'qrcode-scan', isPersonal: true},
  nfc: {title: 'NFC tags', icon: 'nfc-variant', isPersonal: true},
  exposure: {
    title: 'Exposure checks',
    icon: 'email-search-outline',
    isPersonal: true,
  },
};

export const SECTION_IDS = Object.keys(REPORT_SECTIONS);

export const NETWORK_SECTION_IDS = SECTION_IDS.filter(
  id => !REPORT_SECTIONS[id].isPersonal,
);

export const PERSONAL_SECTION_IDS = SECTION_IDS.filter(
  id => REPORT_SECTIONS[id].isPersonal,
);
