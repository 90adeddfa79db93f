import {createConnectionService} from './createConnectionService';
import {createWifiService} from './createWifiService';

export const createWifiServices = context => {
  const connection = createConnectionService(context);
  return {connection, wifi: createWifiService({...context, connection})};
};
