import {format} from 'date-fns/format';

import {
  parseHostLabel,
  parseHostNotes,
} from '../../domain/hosts/hostAnnotations';
import {formatHostCsv} from '../../domain/hosts/hostCsv';
import {getHostFindingKeys} from '../../domain/hosts/hostFindings';
import * as hostRepository from '../../storage/hosts/hostRepository';

/** Serves stored hosts and applies the user's changes to them. */
export const createHostService = context => {
  const {
    platform,
    database,
    clock,
    findings,
    onRecordsChanged,
    enqueueHostWrite,
  } = context;

  const saveAnnotation = async (updateHost, id, {value, error}) => {
    if (!error) {
      await updateHost(database, id, value);
      onRecordsChanged(['Host']);
    }
    return {error};
  };

  /** Marking a host as known resolves its "new device" finding. Its risk is unchanged. */
  const setHostKnown = async ({id, known}) => {
    await saveAnnotation(hostRepository.updateHostKnown, id, {value: known});
    const finding = await findings.getFindingBySubject({
      kind: 'host_new',
      subject: id,
    });
    if (known && finding?.status === 'open') {
      await findings.setFindingStatus({id: finding.id, status: 'resolved'});
    }
  };

  // Its findings go too, because no later sweep could resolve them.
  const deleteHost = async id => {
    for (const key of getHostFindingKeys(id)) {
      const finding = await findings.getFindingBySubject(key);
      if (finding !== null) {
        await findings.deleteFinding(finding.id);
      }
    }
    await hostRepository.deleteHosts(database, [id]);
    onRecordsChanged(['Host']);
  };

  /** Opens the share sheet with `hosts` as a CSV file, which replaces the previous one. */
  const shareHostsAsCsv = async hosts => {
    const {files, system} = platform;
    const exportDirectory = `${files.cacheDirectory}/host-lists`;
    const path = `${exportDirectory}/picket-devices-${format(clock.now(), 'yyyy-MM-dd-HHmm')}.csv`;
    await files.deletePath(exportDirectory);
    await files.writeFile(path, formatHostCsv(hosts), 'utf8');
    await system.shareFile({path, mimeType: 'text/csv'});
  };

  const purgeRecordsBefore = async cutoffTime => {
    await hostRepository.deleteHostsBefore(database, cutoffTime);
    onRecordsChanged(['Host']);
  };

  return {
    getHost: id => hostRepository.getHost(database, id),
    getNetworkHosts: networkId =>
      hostRepository.getNetworkHosts(database, networkId),
    findHostByIp: address => hostRepository.findHostByIp(database, address),
    /** Resolves with `{error}`, which is set if `label` was refused. */
    renameHost: ({id, label}) =>
      saveAnnotation(hostRepository.updateHostLabel, id, parseHostLabel(label)),
    /** Resolves with `{error}`, which is set if `notes` was refused. */
    setHostNotes: ({id, notes}) =>
      saveAnnotation(hostRepository.updateHostNotes, id, parseHostNotes(notes)),
    setHostKnown: change => enqueueHostWrite(setHostKnown, change),
    deleteHost: id => enqueueHostWrite(deleteHost, id),
    shareHostsAsCsv,
    purgeRecordsBefore: cutoffTime =>
      enqueueHostWrite(purgeRecordsBefore, cutoffTime),
  };
};
