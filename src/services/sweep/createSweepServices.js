import pLimit from 'p-limit';

import {createHostService} from './createHostService';
import {createInventoryWriter} from './createInventoryWriter';
import {createSweepHistoryService} from './createSweepHistoryService';
import {createSweepService} from './createSweepService';

export const createSweepServices = context => {
  // Storing a sweep takes several transactions. No deletion may run between them.
  const enqueueHostWrite = pLimit(1);
  const inventoryWriter = createInventoryWriter({...context, enqueueHostWrite});

  return {
    hosts: createHostService({...context, enqueueHostWrite}),
    sweepHistory: createSweepHistoryService(context),
    sweep: createSweepService({...context, inventoryWriter}),
  };
};
