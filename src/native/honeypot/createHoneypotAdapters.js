import {createListener} from './createListener';

/**
 * `honeypot` owns the decoy sockets, their limits and a bounded queue.
 *
 * - `setAddresses([{ip, port}])` listens on exactly these, and resolves with one
 *   `{port, status: 'listening' | 'busy' | 'failed'}` for each. Repeating a call
 *   leaves bound sockets alone and retries the others.
 * - `takeBatch()` empties the queue, and resolves with `{connections, previews}`.
 *   A connection is `{id, remoteIp, remotePort, localIp, port, at, connectionCount}`.
 *   `previews` maps the id of a connection, from this batch or an earlier one, to
 *   the hex of all the bytes read from it so far.
 * - `subscribeToBatches(listener)` reports that the queue has entries. Android sends
 *   the background event "honeypot_connection" instead, which holds a wake lock.
 */
export const createHoneypotAdapters = () => ({honeypot: createListener()});
