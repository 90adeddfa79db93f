export const MAX_DNS_CACHE_SIZE = 10000;

/**
 * Maps an IP to the name that most recently resolved to it. Entries outlive
 * their TTL, because apps keep using an address after it has expired.
 */
export const createDnsCache = () => {
  const hostnamesByIp = new Map();

  const addReply = ({hostname, addresses}) => {
    for (const address of addresses) {
      // A Map iterates in insertion order, so the first key is the oldest.
      hostnamesByIp.delete(address);
      hostnamesByIp.set(address, hostname);
      if (hostnamesByIp.size > MAX_DNS_CACHE_SIZE) {
        hostnamesByIp.delete(hostnamesByIp.keys().next().value);
      }
    }
  };

  return {addReply, getHostname: ip => hostnamesByIp.get(ip) ?? null};
};
