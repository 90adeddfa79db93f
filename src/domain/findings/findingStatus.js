const RESOLUTION_LABELS = {
  user: 'Resolved by you',
  recheck_passed: 'Fixed',
  network_changed: 'You left this network',
};

export const describeFindingStatus = ({kind, status, resolutionReason}) => {
  // This finding expires with the next sweep, although the device may still be there.
  if (kind === 'host_new' && resolutionReason === 'recheck_passed') {
    return 'No longer new';
  }
  if (status === 'resolved') {
    return RESOLUTION_LABELS[resolutionReason];
  }
  return status === 'ignored' ? 'Ignored' : 'Open';
};
