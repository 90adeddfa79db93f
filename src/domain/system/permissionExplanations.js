/** What the user reads before the system asks for each permission. */
export const PERMISSION_EXPLANATIONS = {
  location: {
    icon: 'map-marker-outline',
    title: 'Allow location to see Wi-Fi',
    message:
      'Your phone shows Wi-Fi names only to apps with precise location. Picket never reads or stores where you are.',
  },
  backgroundLocation: {
    icon: 'map-marker-check-outline',
    title: 'Keep watching while Picket is closed',
    message:
      'To check Wi-Fi for copies of your networks while Picket is closed, choose “Allow all the time” for location. Picket never reads or stores where you are.',
  },
  notifications: {
    icon: 'bell-ring-outline',
    title: 'Allow alerts',
    message: 'Picket notifies you only when something needs your attention.',
  },
  camera: {
    icon: 'camera-outline',
    title: 'Allow the camera',
    message:
      'Picket reads QR codes on this phone. No picture is saved or sent.',
  },
  bluetooth: {
    icon: 'bluetooth',
    title: 'Allow nearby devices',
    message:
      'Picket lists the Bluetooth devices around you. It never connects to them.',
  },
};
