export const DEVICE_SEARCH_LABELS = {
  actionLabel: 'Search devices',
  fieldLabel: 'Name, address or maker',
};
