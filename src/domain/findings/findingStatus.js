const RESOLUTION_LABELS = {
  user: 'Resolved by you',
  recheck_passed: 'Fixed',
  network_changed: 'You left this network',
};

export const describeFindingStatus = ({status, resolutionReason}) => {
  if (status === 'resolved') {
    return RESOLUTION_LABELS[resolutionReason];
  }
  return status === 'ignored' ? 'Ignored' : 'Open';
};
