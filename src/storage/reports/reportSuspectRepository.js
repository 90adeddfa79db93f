import {MAX_RECENT_AGE_MS} from '../../domain/wifi/accessPoints';

/**
 * Tells where the stored surveys saw `bssids`. A BSSID is on site if a survey saw it
 * from `network` or beside one of its access points, and off site if it was instead
 * seen from another network. Any other BSSID is in neither list.
 * @returns {Promise<{onSiteBssids: string[], offSiteBssids: string[]}>}
 */
export const locateSuspects = async (database, {network, bssids}) => {
  const rows = await database.query(
    `WITH sightings AS NOT MATERIALIZED (
       SELECT bssid, surveyKey, networkId
       FROM wifiBeacons CROSS JOIN wifiSurveys
         CROSS JOIN wifiSightings USING (surveyKey, beaconKey)
       WHERE ageMs <= ?
     )
     SELECT bssid, MAX(networkId IS ? OR surveyKey IN (
       SELECT surveyKey FROM sightings WHERE bssid IN (SELECT value FROM json_each(?))
     )) AS isOnSite
     FROM sightings WHERE bssid IN (SELECT value FROM json_each(?))
     GROUP BY bssid HAVING isOnSite OR COUNT(networkId) > 0`,
    [
      // Android's scan results include cached rows, which may be from the previous site.
      MAX_RECENT_AGE_MS,
      network.id,
      JSON.stringify(network.bssids),
      JSON.stringify(bssids),
    ],
  );
  return {
    onSiteBssids: rows.filter(row => row.isOnSite).map(row => row.bssid),
    offSiteBssids: rows.filter(row => !row.isOnSite).map(row => row.bssid),
  };
};
