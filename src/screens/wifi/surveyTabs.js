export const SURVEY_TABS = [
  {value: 'networks', label: 'Networks'},
  {value: 'channels', label: 'Channels'},
];
