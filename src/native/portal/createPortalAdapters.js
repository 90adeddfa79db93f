import {NativeModules} from 'react-native';

import {createPortalProbe} from './createPortalProbe';

const {LocalNetworkPortal} = NativeModules;

export const createPortalAdapters = () => ({
  portalProbe: createPortalProbe({
    sendRequest: (requestId, request) =>
      LocalNetworkPortal.sendRequest(requestId, request),
    cancelRequest: requestId => LocalNetworkPortal.cancelRequest(requestId),
  }),
});
