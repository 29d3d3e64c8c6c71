export const components = {
  brandName: 'Tafaddal',
  brandSuffix: 'Partner',
  back: 'Back',
  close: 'Close',
  loading: 'Loading',
  refreshFailed: 'This list may be out of date',
  offline: 'Offline',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  clearSearch: 'Clear search',
  labelWithCount: '{{label}}, {{total}}',
};
