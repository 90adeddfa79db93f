import {getLinkObstacle} from '../../domain/hosts/sweepObstacles';
import {getSweepRange} from '../../domain/network/getSweepRange';
import {hasSweepConsent} from '../../storage/sweep/sweepConsentRepository';

/**
 * Describes the network that a sweep would cover now. Unless `obstacle` is null,
 * `networkId`, `link` and `range` are not usable.
 */
export const getSweepTarget = async ({database, connection, system}) => {
  const {hasWifi} = await system.getHardware();
  const {link, networkId, isTrusted} = await connection.getConnection();
  const range = link && getSweepRange(link);

  return {
    networkId,
    link,
    range,
    isTrusted,
    hasConsent: await hasSweepConsent(database, networkId),
    obstacle: getLinkObstacle({hasWifi, link, range}),
  };
};
