import {createNfcReader} from './createNfcReader';

export const createNfcAdapters = () => ({nfc: createNfcReader()});
