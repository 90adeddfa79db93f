export const DEVICE_TYPES = {
  router: {label: 'Router', icon: 'router-wireless'},
  accessPoint: {label: 'Access point', icon: 'access-point'},
  computer: {label: 'Computer', icon: 'laptop'},
  phone: {label: 'Phone', icon: 'cellphone'},
  tablet: {label: 'Tablet', icon: 'tablet'},
  printer: {label: 'Printer', icon: 'printer-outline'},
  camera: {label: 'Camera', icon: 'cctv'},
  tv: {label: 'TV', icon: 'television'},
  speaker: {label: 'Speaker', icon: 'speaker'},
  console: {label: 'Console', icon: 'gamepad-variant-outline'},
  storage: {label: 'Storage', icon: 'nas'},
  server: {label: 'Server', icon: 'server'},
  smartHome: {label: 'Smart home', icon: 'home-automation'},
};

const UNKNOWN_DEVICE_TYPE = {label: 'Unknown', icon: 'help-network-outline'};

export const getDeviceType = type => DEVICE_TYPES[type] ?? UNKNOWN_DEVICE_TYPE;
