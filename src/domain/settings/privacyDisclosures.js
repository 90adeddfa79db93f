// docs/privacy.md states the same facts for developers. Change both together.
import {formatRetentionPeriod} from './retentionPeriods';

const NETWORK_ROWS = [
  {
    icon: 'lan',
    title: 'Network Sweep',
    subtitle:
      'Pings the addresses on your Wi-Fi, asks devices for their names and descriptions, and tries 25 common ports. The network’s owner can see this. Grades and monitors sweep too, but only on networks that you trust or allow.',
  },
  {
    icon: 'login-variant',
    title: 'Captive Portal Check',
    subtitle:
      'Asks for a page at 192.0.2.1, a reserved address that only a sign-in page answers. If your phone reports a sign-in page, it also tries example.com and your router. It follows their redirects and any address you type, without cookies.',
  },
  {
    icon: 'beehive-outline',
    title: 'Honeypot',
    subtitle:
      'Accepts connections on your decoy ports, so other devices can see that they are open.',
  },
  {
    icon: 'access-point',
    title: 'Wi-Fi, Bluetooth and NFC',
    subtitle:
      'Your phone’s radios send their usual search signals while they scan.',
  },
  {
    icon: 'swap-vertical',
    title: 'Traffic Monitor',
    subtitle:
      'Its VPN has no server. Your apps’ traffic goes where it was going, unchanged, and nothing is decrypted or uploaded.',
  },
];

const SHARING_ROWS = [
  {
    icon: 'share-variant-outline',
    title: 'Sharing, copying and links',
    subtitle:
      'A report or device list goes to the app you pick, and copied text to the clipboard. A scanned link opens only after you tap Open.',
  },
];

const buildStoredRows = retentionDays => [
  {
    icon: 'history',
    title: `For ${formatRetentionPeriod(retentionDays)}`,
    subtitle:
      'Grades, audits, networks you joined, nearby networks and devices, scanned codes and tags, portal checks, connections, Guardian and honeypot events, and breach results with the address masked.',
  },
  {
    icon: 'pin-outline',
    title: 'Until you delete or erase them',
    subtitle:
      'Findings, reports, monitors, settings, trusted networks, devices you named or marked, and the devices of each network’s last sweep, which tell Picket what is new. A network’s name stays as long as its findings and devices do.',
  },
  {
    icon: 'school-outline',
    title: 'Until you reset Traffic Monitor',
    subtitle:
      'The sites and addresses your apps contacted, even after their sessions expire or are deleted. Reset is under Past sessions.',
  },
  {
    icon: 'eye-off-outline',
    tone: 'pass',
    title: 'Never',
    subtitle:
      'Passwords you check or their fingerprints, the passwords and keys that Picket recognises in codes and tags, camera pictures, GPS positions, and what your apps send or receive.',
  },
];

/** Returns the privacy page's sections other than the data sources, as `{title, rows}`. */
export const buildPrivacySections = retentionDays => [
  {title: 'Sent on the network around you', rows: NETWORK_ROWS},
  {title: 'Sent when you choose to', rows: SHARING_ROWS},
  {title: 'Saved on this phone', rows: buildStoredRows(retentionDays)},
];
