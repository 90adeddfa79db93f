import {createErasureService} from './createErasureService';
import {createNetworkHistoryService} from './createNetworkHistoryService';
import {createRetentionService} from './createRetentionService';

export const createDataServices = context => ({
  networkHistory: createNetworkHistoryService(context),
  retention: createRetentionService(context),
  erasure: createErasureService(context),
});
