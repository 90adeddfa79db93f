import {revealSsid} from '../../../src/domain/evilTwin/accessPointLabels';
import {
  describeAlarmStatus,
  describeNetworkStatus,
} from '../../../src/domain/evilTwin/describeAlarmStatus';
import {
  describeConnection,
  describeSuspect,
} from '../../../src/domain/evilTwin/describeSuspect';
import {EVIDENCE_TYPES} from '../../../src/domain/evilTwin/evidenceTypes';

const buildSuspect = (evidenceType, overrides) => ({
  ssid: 'CafeNet',
  bssid: '02:1a:7e:9c:44:01',
  evidenceTypes: [evidenceType],
  profile: {strongestMode: 'wep'},
  wasConnected: false,
  ...overrides,
});

describe('describeSuspect', () => {
  it.each(Object.keys(EVIDENCE_TYPES))(
    'names the escaped network for %s',
    type => {
      const {headline} = describeSuspect(
        buildSuspect(type),
        'Cafe\u202E',
        false,
      );

      expect(headline).toContain('Cafe<U+202E>');
    },
  );

  it('mentions older equipment for a WPA2 copy', () => {
    const suspect = buildSuspect('unknown_weaker', {
      profile: {strongestMode: 'wpa2'},
    });

    expect(describeSuspect(suspect, 'CafeNet', false).explanation).toMatch(
      /older extender/,
    );
  });

  it('tells a connected user to disconnect', () => {
    const {advice} = describeSuspect(
      buildSuspect('unknown_weaker'),
      'CafeNet',
      true,
    );

    expect(advice).toBe('Disconnect now.');
  });
});

describe('describeConnection', () => {
  const SUSPECT_LINK = {ssid: 'CafeNet', bssid: '02:1a:7e:9c:44:01'};

  it.each([
    ['You’re not connected to it', 'unknown_weaker', null],
    ['You’re connected to it', 'unknown_weaker', SUSPECT_LINK],
    ['You may be connected to it', 'cloned_bssid', SUSPECT_LINK],
    [
      'Can’t tell if you’re connected to it',
      'unknown_weaker',
      {ssid: null, bssid: null},
    ],
  ])('says "%s"', (label, evidenceType, link) => {
    expect(describeConnection(buildSuspect(evidenceType), link).label).toBe(
      label,
    );
  });
});

describe('revealSsid', () => {
  it.each([
    ['\u0421afé Net', '“<U+0421>afé Net”'],
    ['Café\u200B Net', '“Café<U+200B> Net”'],
    ['Café Net ', '“Café Net<space>”'],
    ['Café  Net', '“Café<space><space>Net”'],
  ])('shows how %j differs', (ssid, expectedText) => {
    expect(revealSsid(ssid, 'Café Net')).toBe(expectedText);
  });
});

describe('describeAlarmStatus', () => {
  it.each([[undefined], [{coverage: 'none'}], [{coverage: 'foreground'}]])(
    'does not say "on" for the health %j',
    health => {
      const {title, status} = describeAlarmStatus(true, health);

      expect(`${title} ${status}`).not.toMatch(/\bon\b/i);
    },
  );
});

describe('describeNetworkStatus', () => {
  it.each([
    [false, 'No copies found · checked just now'],
    [true, 'Not on a copy · checked just now'],
  ])('with isLinkOnly %s says "%s"', (isLinkOnly, expectedText) => {
    const network = {evilTwinAlarm: true};
    const health = {isLinkOnly, lastCheckAt: 1};

    expect(describeNetworkStatus({network, health, now: 1})).toBe(expectedText);
  });
});
