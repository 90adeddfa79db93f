/** Each server that the app can ask. `sourceKey` is the setting that holds its address. */
export const DATA_SOURCES = [
  {
    sourceKey: 'emailSourceUrl',
    icon: 'email-search-outline',
    title: 'E-mail breaches',
    disclosure: 'Receives the whole e-mail address each time you check one.',
    exampleUrl: 'https://example.com/email',
  },
  {
    sourceKey: 'passwordSourceUrl',
    icon: 'key-outline',
    title: 'Leaked passwords',
    disclosure:
      'Receives the first 5 characters of a password’s SHA-1 fingerprint each time you check one, and never the password.',
    exampleUrl: 'https://example.com/range',
  },
  {
    sourceKey: 'articleSourceUrl',
    icon: 'book-open-page-variant-outline',
    title: 'Library updates',
    disclosure:
      'Receives the version number of your articles when you open or refresh the Library.',
    exampleUrl: 'https://example.com/articles',
  },
];

export const describeSetSources = settings => {
  const setCount = DATA_SOURCES.filter(
    ({sourceKey}) => settings[sourceKey] !== '',
  ).length;
  return setCount === 0
    ? 'None set'
    : `${setCount} of ${DATA_SOURCES.length} set`;
};
