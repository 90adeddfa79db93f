import {localNetwork} from './localNetwork';
import {wifi} from './wifiScanner';

export const createWifiAdapters = () => ({localNetwork, wifi});
