/** Returns the obstacle that keeps a `useRepeatedWifiScan` result from being current, or null. */
export const getScanProblem = ({obstacle, errorMessage, resultObstacle}) => {
  if (obstacle) {
    return obstacle;
  }
  if (errorMessage) {
    return {
      code: 'wifi_scan_failed',
      icon: 'alert-circle-outline',
      title: 'The scan didn’t finish',
      message: errorMessage,
      fix: null,
    };
  }
  return resultObstacle;
};
