/** What can be checked, by `targetKind`. `sourceKey` is the setting that holds its source's address. */
export const EXPOSURE_TARGETS = {
  email: {
    sourceKey: 'emailSourceUrl',
    findingKind: 'exposure_email',
    icon: 'email-outline',
    alertIcon: 'email-alert-outline',
  },
  password: {
    sourceKey: 'passwordSourceUrl',
    findingKind: 'exposure_password',
    icon: 'key-outline',
    alertIcon: 'key-alert-outline',
  },
};
