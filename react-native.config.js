// Each of these libraries is linked on one platform, so only a file with that
// platform's extension may import it. `npm run bundle` enforces this.
const ANDROID_ONLY = {platforms: {ios: null}};
const IOS_ONLY = {platforms: {android: null}};

module.exports = {
  dependencies: {
    'react-native-background-fetch': IOS_ONLY,
    'react-native-bluetooth-classic': ANDROID_ONLY,
    'react-native-tcp-socket': IOS_ONLY,
    'react-native-wifi-reborn': ANDROID_ONLY,
    'react-native-zeroconf': IOS_ONLY,
  },
};
