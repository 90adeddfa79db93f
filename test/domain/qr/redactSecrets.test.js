import {redactSecrets} from '../../../src/domain/payloads/redactSecrets';
import {buildQrRead} from '../../../src/domain/qr/buildQrRead';

it.each([
  'WIFI:T:WPA;S:Net;P:s3cr3t;;',
  'wifi:p:a\\;s3cr3t;s:Net',
  'WIFI:T:WPA;P:s3cr3t;;',
  'WIFI:S:Net;P:a;s3cr3t;;',
  'WIFI:S:Net\nT:WPA\nP:s3cr3t',
  'Network: Net\nPassword: s3cr3t',
  'WiFi: Net, password:\ns3cr3t',
  '{"ssid":"Net","password":"s3cr3t"}',
  '[Interface]\nPrivateKey = s3cr3t=\n[Peer]\nPresharedKey = s3cr3t=',
  'https://example.test/reset?token=s3cr3t',
  'https://example.test/#id_token=s3cr3t',
  'https://example.test/?api_key=s3cr3t',
  'trojan://s3cr3t@example.test:443',
  'vmess://s3cr3t',
  'FIDO:/s3cr3t',
  'MT:Y.K9042C00KA0s3cr3t',
  'BEGIN:VCARD\nNOTE:Door PIN: s3cr3t\nEND:VCARD',
  'Join us WIFI:S:Net;P:s3cr3t;;',
  'otpauth://totp/Example?issuer=Example&SECRET=s3cr3t',
  'otpauth-migration://offline?data=s3cr3t',
  'https://user:s3cr3t@example.test/',
  'https:\\\\user:a@b s3cr3t@example.test/',
  'https://user:a#s3cr3t@example.test/',
  'https://user:s3cr3t@example.test:70000/',
  'https://example.test/?password=s3cr3t',
  'Files are at ftp://user:s3cr3t@example.test/',
  'MECARD:N:Desk;URL:https\\://user\\:s3cr3t@example.test;;',
  'BEGIN:VCARD\nURL:https://user:\n s3cr3t@example.test\nEND:VCARD',
])('keeps the secret of %j out of the stored read', text => {
  expect(JSON.stringify(buildQrRead(text))).not.toContain('s3cr3t');
});

it('keeps the other fields of a Wi-Fi code', () => {
  expect(redactSecrets('WIFI:T:WPA;P:s3cr3t;S:Lab\\;East;H:true;;')).toBe(
    'WIFI:T:WPA;P:********;S:Lab\\;East;H:true;;',
  );
});

it.each([
  'https://bank.test@other.test/',
  'https://example.test:8443/@profile',
  'http://cafewifi:8080/',
  'https://example.test/?compass=north',
  'Ask for the password at the desk',
  'WIFI:T:nopass;S:Net;P:;;',
  'MECARD:URL:https://example.test;EMAIL:desk@example.test;;',
  'BEGIN:VCARD\r\nURL:https://example.test\r\nEMAIL:desk@example.test\r\nEND:VCARD',
])('leaves %j unchanged', text => {
  expect(redactSecrets(text)).toBe(text);
});
