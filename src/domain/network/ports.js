/** The distinct ports of all `portLists`, in ascending order. */
export const mergePorts = (...portLists) =>
  [...new Set(portLists.flat())].sort((first, second) => first - second);

/** "port 23" or "ports 23, 80". */
export const formatPorts = ports =>
  `${ports.length === 1 ? 'port' : 'ports'} ${ports.join(', ')}`;
