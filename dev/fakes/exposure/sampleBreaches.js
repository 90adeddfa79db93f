export const BREACH_ORIGIN = 'https://breaches.example';

export const BREACH_SOURCE_URLS = {
  emailSourceUrl: `${BREACH_ORIGIN}/email`,
  passwordSourceUrl: `${BREACH_ORIGIN}/range`,
};

export const BREACHED_EMAIL = 'breached@example.com';

export const SAMPLE_BREACHES = [
  {
    name: 'ExampleSite',
    date: '2019-03-01',
    dataClasses: ['Emails', 'Passwords'],
  },
  {
    name: 'Example Travel',
    date: '2024-11-18',
    dataClasses: ['Emails', 'Names', 'Phone numbers', 'Home addresses'],
  },
  {
    name: 'Example Forum',
    date: '2021-06-22',
    dataClasses: ['Emails', 'Usernames', 'Passwords', 'IP addresses'],
  },
];

/** Breached, but not in the bundled list of common passwords. */
export const BREACHED_PASSWORD = 'Lantern-Harbour-42';

export const PASSWORD_COUNTS = {
  [BREACHED_PASSWORD]: 1287,
  password: 9500000,
  123456: 37000000,
};
