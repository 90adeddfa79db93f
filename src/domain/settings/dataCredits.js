/** The third-party data and artwork that the app bundles. */
export const DATA_CREDITS = [
  {
    icon: 'factory',
    title: 'Device makers',
    subtitle: 'The IEEE Registration Authority’s OUI registry',
  },
  {
    icon: 'alphabetical-variant',
    title: 'Look-alike characters',
    subtitle:
      'Unicode’s confusables data, © Unicode, Inc., under the Unicode License',
  },
  {
    icon: 'web',
    title: 'Domain endings',
    subtitle:
      'The Public Suffix List (publicsuffix.org), under the Mozilla Public License 2.0',
  },
  {
    icon: 'key-outline',
    title: 'Common passwords',
    subtitle: 'The zxcvbn list, from Mark Burnett’s public-domain collection',
  },
  {
    icon: 'bluetooth',
    title: 'Bluetooth names',
    subtitle: 'The Bluetooth SIG’s assigned numbers',
  },
  {
    icon: 'shape-outline',
    title: 'Icons',
    subtitle:
      'Material Design Icons by Pictogrammers, under the Apache License 2.0',
  },
  {
    icon: 'format-font',
    title: 'Report font',
    subtitle: 'DejaVu Sans, under the Bitstream Vera licence',
  },
];
