import {deleteScan} from '../../storage/core/scanRepository';
import {
  getDifferingHosts,
  getHostDifferences,
} from '../../storage/hosts/hostDifferenceRepository';
import {getScanHosts} from '../../storage/hosts/hostSightingRepository';
import * as sweepRepository from '../../storage/sweep/sweepRepository';

/** Serves past sweeps. Deleting one leaves its hosts and the network's baseline. */
export const createSweepHistoryService = ({database, onRecordsChanged}) => {
  /** Resolves with the sweep, its `hosts` and its `differingHosts`, or null. */
  const getSweepDetails = async scanId => {
    const sweep = await sweepRepository.getSweep(database, scanId);
    return (
      sweep && {
        ...sweep,
        hosts: await getScanHosts(database, scanId),
        differingHosts: await getDifferingHosts(database, scanId),
      }
    );
  };

  const deleteSweep = async scanId => {
    await deleteScan(database, scanId);
    onRecordsChanged(['Scan']);
  };

  const deleteAllSweeps = async () => {
    await sweepRepository.deleteAllSweeps(database);
    onRecordsChanged(['Scan']);
  };

  return {
    getSweepDetails,
    getLatestSweep: networkId =>
      sweepRepository.getLatestSweep(database, networkId),
    getRecentSweeps: limit => sweepRepository.getRecentSweeps(database, limit),
    getHostDifferences: filter => getHostDifferences(database, filter),
    deleteSweep,
    deleteAllSweeps,
  };
};
