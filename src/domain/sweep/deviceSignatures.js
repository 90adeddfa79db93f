// In every table the first match wins.

/** Words in a model, name or banner. */
export const KEYWORD_SIGNATURES = [
  {
    type: 'camera',
    pattern: /camera|\b(ip|web)?cam\b|doorbell|\b[dn]vr\b|hikvision|dahua/i,
  },
  {type: 'printer', pattern: /printer|(laser|office|desk)jet|ecotank|pixma/i},
  {type: 'tablet', pattern: /\bipad|tablet|galaxy.tab/i},
  {type: 'phone', pattern: /\b(i|smart)?phone|\bpixel.\d|galaxy.[asz]\d/i},
  {
    type: 'speaker',
    pattern:
      /speaker|sonos|homepod|audioaccessory|soundbar|(nest|home).(mini|audio)/i,
  },
  {
    type: 'tv',
    pattern: /\b(apple|fire|smart)?tv(\b|\d)|chromecast|roku|bravia/i,
  },
  {type: 'console', pattern: /xbox|playstation|\bps[45]\b|nintendo/i},
  {type: 'storage', pattern: /\b(true)?nas\b|diskstation|synology|qnap/i},
  {
    type: 'computer',
    pattern:
      /macbook|\bimac|\bmac.?(mini|pro|studio|\d)|laptop|desktop|thinkpad|\bpc\b/i,
  },
  {type: 'accessPoint', pattern: /access.point|extender|repeater/i},
  {
    type: 'smartHome',
    pattern: /thermostat|\bhue\b|\bplug\b|\bbulb\b|shelly|tasmota/i,
  },
];

/** Device type names from UPnP descriptions. */
export const UPNP_SIGNATURES = [
  {type: 'router', pattern: /:InternetGatewayDevice:/i, role: 'a router'},
  {
    type: 'accessPoint',
    pattern: /:(WLANAccessPoint|WFA)Device:/i,
    role: 'an access point',
  },
  {type: 'camera', pattern: /Camera:/i, role: 'a camera'},
  {type: 'printer', pattern: /:Printer:/i, role: 'a printer'},
  {type: 'speaker', pattern: /:ZonePlayer:/i, role: 'a speaker'},
  {type: 'tv', pattern: /:(MediaRenderer|dial):/i, role: 'a media player'},
  {type: 'storage', pattern: /:MediaServer:/i, role: 'a media server'},
];

/** Labels from `MDNS_SERVICES`. */
export const SERVICE_SIGNATURES = [
  {type: 'computer', label: 'Workstation'},
  {type: 'printer', label: 'IPP'},
  {type: 'printer', label: 'Raw printing'},
  {type: 'speaker', label: 'Sonos'},
  {type: 'tv', label: 'Google Cast'},
  {type: 'speaker', label: 'Spotify Connect'},
  {type: 'camera', label: 'RTSP'},
  {type: 'smartHome', label: 'HomeKit'},
  {type: 'smartHome', label: 'Matter'},
];

export const PORT_SIGNATURES = [
  {type: 'phone', port: 62078},
  {type: 'computer', port: 3389},
  {type: 'computer', port: 135},
  {type: 'server', port: 3306},
  {type: 'printer', port: 9100},
  {type: 'camera', port: 554},
  {type: 'tv', port: 8009},
  {type: 'storage', port: 548},
  {type: 'smartHome', port: 1883},
  {type: 'server', port: 25},
  {type: 'computer', port: 5900},
  {type: 'printer', port: 631},
];

/** Server software that only one maker ships. A capture group is the model. */
export const BANNER_SIGNATURES = [
  {vendor: 'HP', pattern: /^HP HTTP Server(?:; HP ([^;]+?)(?: - |;|$))?/},
  {vendor: 'Axis', pattern: /^AXIS (.+? Camera)/},
  {vendor: 'Brother', pattern: /^debut\//i},
  {vendor: 'Canon', pattern: /^Canon HTTP Server/i},
  {vendor: 'Epson', pattern: /^EPSON[_ -]/i},
  {vendor: 'Hikvision', pattern: /hikvision/i},
  {vendor: 'MikroTik', pattern: /^ROSSSH|MikroTik/},
  {vendor: 'Cisco', pattern: /^cisco-/i},
  {vendor: 'Netgear', pattern: /\bNETGEAR(?: (\w+))?/},
  {vendor: 'TP-Link', pattern: /\bTP-LINK\b/i},
];
