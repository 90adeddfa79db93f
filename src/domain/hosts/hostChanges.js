// Both comparisons use a host's checkpoint. Only a completed sweep advances it,
// so a cancelled sweep or a rescan cannot consume a change.

const getDifference = (ports, excludedPorts) =>
  ports.filter(port => !excludedPorts.includes(port));

/**
 * Returns the changes of `host` that Guardian alerts on. A new host yields only
 * "new_device", whatever its ports and risk.
 * @returns {{type: 'new_device' | 'port_opened' | 'became_risky', host: object, ports?: number[]}[]}
 */
export const detectHostChanges = host => {
  const {checkpoint} = host;
  if (checkpoint === null) {
    return [{type: 'new_device', host}];
  }
  const changes = [];
  const ports = getDifference(host.openPorts, checkpoint.openPorts);
  if (ports.length > 0) {
    changes.push({type: 'port_opened', host, ports});
  }
  if (host.isRisky && !checkpoint.isRisky) {
    changes.push({type: 'became_risky', host});
  }
  return changes;
};

const getDifferenceType = (host, {previousIp, openedPorts, closedPorts}) => {
  const wasPresent = host.checkpoint?.isPresent ?? false;
  if (host.isPresent !== wasPresent) {
    return host.isPresent ? 'appeared' : 'left';
  }
  const hasChanged =
    previousIp !== null || openedPorts.length + closedPorts.length > 0;
  return host.isPresent && hasChanged ? 'changed' : null;
};

/**
 * Returns the entry of `host` in the sweep history, or null if nothing differs.
 * @returns {?{hostId: string, type: 'appeared' | 'left' | 'changed', details: object}}
 */
export const getHostDifference = host => {
  const previous = host.checkpoint ?? host;
  const details = {
    ip: host.ip,
    isNew: host.isNew,
    previousIp: previous.ip === host.ip ? null : previous.ip,
    openedPorts: getDifference(host.openPorts, previous.openPorts),
    closedPorts: getDifference(previous.openPorts, host.openPorts),
  };
  const type = getDifferenceType(host, details);
  return type && {hostId: host.id, type, details};
};
