export const ARTICLE_ORIGIN = 'https://articles.example';
export const ARTICLE_SOURCE_URL = `${ARTICLE_ORIGIN}/updates`;

/** Revises one bundled article and adds another. */
export const SAMPLE_UPDATES = {
  version: 2,
  articles: [
    {
      id: 'wifi_wps',
      kind: 'wifi_wps',
      title: 'Why WPS should stay off',
      body: 'WPS lets a device join with a short PIN, and that PIN can be guessed in hours.\n\nSome routers switch it back on after an update.',
      fix: 'Turn off WPS in your router’s settings.\nLook again after each router update.',
    },
    {
      id: 'passkeys',
      kind: 'exposure_password',
      title: 'Sign in with passkeys',
      body: 'A passkey replaces a password with a key that stays on your phone. A breach of the website can’t leak it.',
      fix: 'Open the security page of your account.\nChoose to add a passkey.',
    },
  ],
};
