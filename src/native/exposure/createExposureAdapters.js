import {createHash} from 'react-native-quick-crypto';

import {createExposureSource} from '../../sources/createExposureSource';
import {sendRequest} from '../../sources/sendRequest';

export const createExposureAdapters = () => ({
  crypto: {
    /** Returns the SHA-1 of `text` in UTF-8, as lowercase hexadecimal. */
    computeSha1: text => createHash('sha1').update(text).digest('hex'),
  },
  exposureSource: createExposureSource(sendRequest),
});
