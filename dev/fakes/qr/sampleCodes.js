export const SAMPLE_CODES = {
  httpsLink: 'https://menu.example.com/table/4',
  httpLink: 'http://example.test/login',
  disguisedLink: 'http://bank.example.com@192.0.2.10:8080/verify',
  lookalikeLink: 'https://b\u0430nk.example.com/',
  longLink: `https://secure.bank.example.com.account-verification.example.net/session?state=${'7f3a9c'.repeat(40)}`,
  script: 'javascript:alert(document.cookie)',
  phoneNumber: 'tel:+12025550100',
  wifi: 'WIFI:T:WPA;S:CafeNet;P:flat-white-42;;',
  openWifi: 'WIFI:T:nopass;S:CafeNet Free;;',
  authenticatorKey:
    'otpauth://totp/Example:desk@example.com?secret=JBSWY3DPEHPK3PXP&issuer=Example',
  contact:
    'MECARD:N:Desk,Front;ORG:Example Hotel;TEL:+12025550100;EMAIL:desk@example.com;URL:https://hotel.example.com;;',
  textWithLink: 'Parking fine due\nPay at http://192.0.2.10/fine today.',
  text: 'Locker 17\nReturn the key by 18:00.',
};
