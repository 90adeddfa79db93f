import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import Share from 'react-native-share';

import {getHardware} from './getHardware';
import {openSettingsPage} from './openSettingsPage';

const openShareSheet = async content => {
  await Share.open({...content, failOnCancel: false});
};

export const system = {
  getHardware,
  getAppVersion: () => ({
    version: DeviceInfo.getVersion(),
    buildNumber: DeviceInfo.getBuildNumber(),
  }),
  copyText: async text => Clipboard.setString(text),
  shareText: text => openShareSheet({message: text}),
  /** `path` must be under `files.cacheDirectory`, which Android's file provider covers. */
  shareFile: ({path, mimeType}) =>
    openShareSheet({url: `file://${encodeURI(path)}`, type: mimeType}),
  openUrl: url => Linking.openURL(url),
  openSettingsPage,
};
