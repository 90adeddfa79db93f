/**
 * The DNS-SD types that a sweep browses, ordered by how well an instance name
 * describes its device. `hasOpaqueName` marks a type whose instance name is an
 * identifier. NSBonjourServices in Info.plist must list every type.
 */
export const MDNS_SERVICES = [
  {type: '_googlecast._tcp', label: 'Google Cast', hasOpaqueName: true},
  {type: '_airplay._tcp', label: 'AirPlay'},
  {type: '_sonos._tcp', label: 'Sonos', vendor: 'Sonos'},
  {type: '_raop._tcp', label: 'AirPlay'},
  {type: '_companion-link._tcp', label: 'Apple Continuity', vendor: 'Apple'},
  {type: '_smb._tcp', label: 'SMB'},
  {type: '_ipp._tcp', label: 'IPP'},
  {type: '_pdl-datastream._tcp', label: 'Raw printing'},
  {type: '_hap._tcp', label: 'HomeKit'},
  {type: '_matter._tcp', label: 'Matter', hasOpaqueName: true},
  {
    type: '_spotify-connect._tcp',
    label: 'Spotify Connect',
    hasOpaqueName: true,
  },
  {type: '_rtsp._tcp', label: 'RTSP'},
  {type: '_workstation._tcp', label: 'Workstation'},
  {type: '_ssh._tcp', label: 'SSH'},
  {type: '_http._tcp', label: 'HTTP'},
];

export const MDNS_SERVICE_TYPES = MDNS_SERVICES.map(({type}) => type);
